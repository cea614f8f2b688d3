import type { Session } from '@friends/client/types';
import type { Place } from '@friends/core/chat/place';
import { sharedGroups } from '@friends/core/friends/views';
import type { GroupRow } from '@friends/core/groups/rows';

/** The groups whose rows can be shown in a chat. */
export function cardSources({ view, personId }: Session, { group, other }: Place): GroupRow[] {
  if (other) return sharedGroups(view, personId, other.id);
  return group ? [group] : [];
}
