import { Group, type GroupRow } from '../groups/rows';
import { myGroupsWith } from '../groups/views';
import type { PersonId } from '../ids';
import type { Reader, View } from '../sync/source';
import { copyOf, ownWays, type Way, WayType } from './rows';

/** In one order for everyone, and without types that only a newer app knows. */
const known = (ways: readonly Way[] = []): Way[] =>
  WayType.options.flatMap((type) => ways.find((way) => way.type === type) ?? []);

export const myWays = (reader: Reader, me: PersonId): Way[] => known(ownWays(reader, me));

export const sharedWays = (reader: Reader, groupId: string, personId: PersonId): Way[] =>
  known(copyOf(reader, groupId, personId)?.data.ways);

export interface Audience {
  group: GroupRow;
  isShared: boolean;
}

/** The groups that show expenses, and any other that still has my details, so that I can take them back. */
export function audiencesOf(view: View, me: PersonId, toolsOff: readonly string[]): Audience[] {
  const offered = new Set(myGroupsWith('expenses', view, me, toolsOff).map(({ id }) => id));
  return view
    .all(Group)
    .sort((a, b) => a.data.createdAt - b.data.createdAt)
    .map((group) => ({ group, isShared: copyOf(view, group.id, me) !== undefined }))
    .filter(({ group, isShared }) => isShared || offered.has(group.id));
}
