import { createDraw } from '@friends/core/draws/commands';
import { guestsOf, idsOf } from '@friends/core/events/guests';
import type { PersonId } from '@friends/core/ids';
import { type ReactNode, useState } from 'react';
import { Missing } from '../../../navigation/Missing';
import type { ScreenProps } from '../../../navigation/routes';
import { useGo } from '../../../navigation/useGo';
import { useClient, useSession } from '../../../session/contexts';
import { useSave } from '../../../session/useRun';
import { Card } from '../../../ui/Card';
import { SwitchRow } from '../../../ui/SwitchRow';
import { Text } from '../../../ui/Text';
import { useCardOrigin } from '../../cards/useCardOrigin';
import { usePlan } from '../../events/usePlans';
import { useGroupsWith, usePeople } from '../../groups/useGroups';
import { ParticipantsField } from '../ParticipantsField';
import { cardOf } from '../useDraws';
import { DrawForm } from './DrawForm';
import { occasionOf } from './OccasionField';

export function NewDrawScreen({ route: { params } }: ScreenProps<'NewDraw'>): ReactNode {
  const { groupId, eventId = '', occurrence = '' } = params;
  const { view, personId: me } = useSession();
  const go = useGo();
  const save = useSave();
  const { finish } = useCardOrigin(params);
  const [group] = useGroupsWith('draws', groupId);
  const plan = usePlan({ groupId, eventId, occurrence });
  const others = usePeople(groupId).filter(({ id }) => id !== me);
  const [drawId] = useState(useClient().newId);
  const [isIn, setIsIn] = useState(true);
  const [chosen, setChosen] = useState<PersonId[]>();
  if (!group) return <Missing what="tool" groupId={groupId} tool="draws" />;

  const absent = plan ? idsOf(guestsOf(view, plan).filter(({ answer }) => answer === 'no')) : [];
  const picked = chosen ?? others.map(({ id }) => id).filter((id) => !absent.includes(id));
  const people = isIn ? [me, ...picked] : picked;
  return (
    <DrawForm
      group={group}
      title="New gift draw"
      submitLabel="Create draw"
      initial={{ title: '', description: '', budget: null, occasion: plan ? occasionOf(plan) : null }}
      save={(details) => save(createDraw, { groupId, drawId, details, people })}
      onSaved={() => (finish ? finish(cardOf(drawId)) : go.onTo('Draw', { groupId, drawId }))}
    >
      <Card>
        <SwitchRow
          title="I’m taking part"
          detail="In or out, you can’t see whom others draw"
          isOn={isIn}
          onChange={setIsIn}
        />
      </Card>
      <ParticipantsField label="Who else?" people={others} picked={picked} onChange={setChosen} />
      <Text variant="detail" color="muted">
        No names are drawn yet. Until you draw them, anyone in the group can join or leave.
      </Text>
    </DrawForm>
  );
}
