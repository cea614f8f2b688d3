import { mainSpace } from '@friends/core/sync/space';
import { Completion, HandIn } from '@friends/core/tasks/rows';
import { historyThread } from '@friends/core/tasks/views';
import type { ReactNode } from 'react';
import { Missing } from '../../../navigation/Missing';
import type { ScreenProps } from '../../../navigation/routes';
import { useLive } from '../../../session/useLive';
import { Loading } from '../../../ui/EmptyState';
import { Viewer } from '../../media/viewer/Viewer';
import { useTaskHomes } from '../useTodos';

export function ProofScreen({ route }: ScreenProps<'Proof'>): ReactNode {
  const { groupId, completionId } = route.params;
  const [home] = useTaskHomes(groupId);
  const space = mainSpace(groupId);
  const isOpening = useLive((session) => session.history(historyThread(groupId)) === 'opening', [groupId]);
  const deed = useLive(
    ({ view }) => (view.get(HandIn, space, completionId) ?? view.get(Completion, space, completionId))?.data,
    [completionId, space],
  );
  if (!deed && isOpening) return <Loading />;
  if (!home || !deed?.proof) return <Missing what="photo" groupId={groupId} tool="tasks" />;
  return (
    <Viewer
      files={[undefined, deed.proof, undefined]}
      credit={{ groupId, personId: deed.doerId, at: deed.at }}
      place={0}
      position="1 of 1"
      caption={deed.title}
      onTurn={() => undefined}
    />
  );
}
