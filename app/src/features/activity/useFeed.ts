import type { History } from '@friends/client/types';
import { type FeedLine, feedOf } from '@friends/core/activity/feed';
import { activityThread } from '@friends/core/activity/views';
import type { GroupRow } from '@friends/core/groups/rows';
import { useLive } from '../../session/useLive';

export function useFeed(group: GroupRow, limit?: number): FeedLine[] {
  return useLive(
    ({ view, personId, toolsOff }) => feedOf(view, group, personId, toolsOff.value, limit),
    [group, limit],
  );
}

export function useFeedHistory(groupId: string): History {
  return useLive((session) => session.history(activityThread(groupId)), [groupId]);
}
