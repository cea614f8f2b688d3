import { usesPoints } from '@friends/core/kids/scores';
import { lifetimePoints } from '@friends/core/tasks/points';
import { wordPoints } from '@friends/core/tasks/words';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/useGo';
import { useLive } from '../../session/useLive';
import { Chip } from '../../ui/Chip';
import type { OfGroup } from '../groups/useGroups';
import { useLayout } from './LayoutSwitch';
import { TaskViews } from './TaskViews';

export function GroupTasks({ group: { id: groupId } }: OfGroup): ReactNode {
  const [layout] = useLayout(groupId);
  return (
    <TaskViews groupId={groupId} place={groupId} layout={layout}>
      <MyPoints groupId={groupId} />
    </TaskViews>
  );
}

function MyPoints({ groupId }: { groupId: string }): ReactNode {
  const go = useGo();
  const points = useLive(({ view, personId }) => lifetimePoints(view, groupId, personId), [groupId]);
  if (!useLive(({ view }) => usesPoints(view, groupId), [groupId])) return null;
  return (
    <Chip
      label={wordPoints(points)}
      about="earned by you"
      icon={Star}
      onPress={() => go.to('Points', { groupId })}
    />
  );
}
