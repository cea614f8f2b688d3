import { mayActFor } from '@friends/core/groups/access';
import type { PersonId } from '@friends/core/ids';
import { helperPoints } from '@friends/core/tasks/points';
import type { Todo } from '@friends/core/tasks/todo';
import { likelyDoer } from '@friends/core/tasks/views';
import { wordPoints } from '@friends/core/tasks/words';
import { type ReactNode, useState } from 'react';
import { useSession } from '../../../session/contexts';
import { Button } from '../../../ui/Button';
import { PeoplePicker } from '../../../ui/PeoplePicker';
import { Text } from '../../../ui/Text';
import { usePeople } from '../../groups/useGroups';
import { useTick } from '../useTick';
import { useChangeThisOne } from './useChangeThisOne';

interface SheetProps {
  todo: Todo;
  close: () => void;
}

export function WhoDoesIt({ todo, close }: SheetProps): ReactNode {
  const people = usePeople(todo.groupId);
  const change = useChangeThisOne(todo);
  const [assigneeIds, setAssigneeIds] = useState(todo.doerIds);
  return (
    <>
      <PeoplePicker
        label={todo.series.due?.repeat ? 'Who does it this time?' : 'Who does it?'}
        people={people}
        picked={assigneeIds}
        onChange={setAssigneeIds}
      />
      <Button
        label={assigneeIds.length > 0 ? 'Assign' : 'Leave it to anyone'}
        onPress={() => {
          close();
          change({ assigneeIds });
        }}
      />
    </>
  );
}

/** Completes it for me or for someone I act for, with credit for those who helped. */
export function WhoDidIt({ todo, close }: SheetProps): ReactNode {
  const { groupId, points } = todo;
  const { view, personId: me } = useSession();
  const people = usePeople(groupId);
  const doers = people.filter(({ id }) => mayActFor(view, groupId, me, id));
  const [[personId = me], setDoer] = useState<PersonId[]>(() => [likelyDoer(view, todo, me)]);
  const [helperIds, setHelperIds] = useState<PersonId[]>([]);
  const tick = useTick(todo, { personId, helperIds });
  return (
    <>
      {doers.length > 1 && (
        <PeoplePicker isSingle label="Who did it?" people={doers} picked={[personId]} onChange={setDoer} />
      )}
      <PeoplePicker
        label="Who helped?"
        people={people.filter(({ id }) => id !== personId)}
        picked={helperIds}
        onChange={setHelperIds}
      />
      {points > 0 && (
        <Text variant="detail" color="muted">{`Each helper earns ${wordPoints(helperPoints(points))}.`}</Text>
      )}
      <Button
        label="Mark as done"
        onPress={() => {
          close();
          tick(true);
        }}
      />
    </>
  );
}
