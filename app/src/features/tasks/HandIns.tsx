import { mayActFor } from '@friends/core/groups/access';
import { homeOf, mainSpace } from '@friends/core/sync/space';
import { mayApprove } from '@friends/core/tasks/access';
import { HandIn, type HandInRow } from '@friends/core/tasks/rows';
import { memo, type ReactNode } from 'react';
import { useGo } from '../../navigation/useGo';
import { useLive } from '../../session/useLive';
import { Chip } from '../../ui/Chip';
import { ListSection } from '../../ui/ListSection';
import { Row } from '../../ui/Row';
import { DeedPicture } from './DeedPicture';
import { useHandIn } from './useHandIn';
import { type TaskScope, useTaskHomes } from './useTodos';

/** What is done and waits: for my approval, or for someone else's or its photo. */
export const HandIns = memo(function HandIns({ groupId }: TaskScope): ReactNode {
  const homes = useTaskHomes(groupId);
  const sections = useLive(
    ({ view, personId: me }) => {
      const all = homes.flatMap((home) => view.list(HandIn, mainSpace(home)));
      const toApprove = all.filter((handIn) => handIn.data.needsApproval && mayApprove(view, handIn, me));
      const waiting = all
        .filter((handIn) => !toApprove.includes(handIn))
        .filter(({ space, data }) => groupId ?? mayActFor(view, homeOf(space), me, data.doerId));
      return Object.entries({ 'To approve': toApprove, Waiting: waiting });
    },
    [groupId, homes],
  );
  return sections.map(([title, items]) => (
    <ListSection key={title} title={title} items={items}>
      {(handIn) => <HandInLine key={handIn.id} handIn={handIn} />}
    </ListSection>
  ));
});

function HandInLine({ handIn }: { handIn: HandInRow }): ReactNode {
  const { taskId, title } = handIn.data;
  const go = useGo();
  const { words, approve } = useHandIn(handIn);
  return (
    <Row
      title={title}
      detail={words}
      maxLines={3}
      leading={<DeedPicture deed={handIn} />}
      controls={approve && <Chip label="Approve" about={title} onPress={approve} />}
      onPress={() => go.to('Task', { groupId: homeOf(handIn.space), taskId })}
    />
  );
}
