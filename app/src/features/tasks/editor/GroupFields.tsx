import { listed } from '@friends/core/words';
import type { ReactNode } from 'react';
import { Card } from '../../../ui/Card';
import { PeoplePicker } from '../../../ui/PeoplePicker';
import { SwitchRow } from '../../../ui/SwitchRow';
import { TextField } from '../../../ui/TextField';
import type { Form } from '../../../ui/useForm';
import { usePeople } from '../../groups/useGroups';
import type { Draft } from './draft';

interface GroupFieldsProps {
  form: Form<Draft>;
  groupId: string;
  maySetTerms: boolean;
}

/** What only a group's task has: who does it, and what it takes to earn its points. */
export function GroupFields({ form, groupId, maySetTerms }: GroupFieldsProps): ReactNode {
  const people = usePeople(groupId);
  const { due, assigneeIds, takesTurns, needsProof, needsApproval } = form.values;
  const names = assigneeIds.flatMap((picked) => people.find(({ id }) => id === picked)?.name ?? []);
  return (
    <>
      <PeoplePicker
        label={assigneeIds.length > 0 ? 'Who does it?' : 'Who does it? Anyone, unless you pick'}
        people={people}
        picked={assigneeIds}
        onChange={(picked) => form.set('assigneeIds', picked)}
      />
      {due?.repeat && assigneeIds.length > 1 && (
        <Card>
          <SwitchRow
            title="Take turns"
            detail={`In the order picked: ${listed(names)}`}
            isOn={takesTurns}
            onChange={(isOn) => form.set('takesTurns', isOn)}
          />
        </Card>
      )}
      {maySetTerms && (
        <>
          <TextField label="Points" placeholder="None" inputMode="numeric" {...form.field('points')} />
          <Card>
            <SwitchRow
              title="Needs a photo"
              detail="It counts once there is proof"
              isOn={needsProof}
              onChange={(isOn) => form.set('needsProof', isOn)}
            />
            <SwitchRow
              title="Needs approval"
              detail="By a child’s guardian, or else by its maker or an admin"
              isOn={needsApproval}
              onChange={(isOn) => form.set('needsApproval', isOn)}
            />
          </Card>
        </>
      )}
    </>
  );
}
