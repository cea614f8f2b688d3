import type { ReactNode } from 'react';
import { useGo } from '../../navigation/useGo';
import { EmptyState } from '../../ui/EmptyState';
import { PURPOSES } from '../groups/emblems';
import { GroupPage } from '../groups/GroupScreen';
import { useGroups } from '../groups/useGroups';

/** Beside Home in a wide window. */
export function FirstGroup(): ReactNode {
  const go = useGo();
  const [group] = useGroups();
  if (!group)
    return (
      <EmptyState
        emblems={[PURPOSES.friends]}
        title="No groups yet"
        body="Your first group will open here."
      />
    );
  return <GroupPage group={group} onTab={(tab) => go.to('Group', { groupId: group.id, tab })} />;
}
