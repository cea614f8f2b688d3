import { listed } from '@friends/core/activity/views';
import { personIn } from '@friends/core/groups/views';
import type { PersonId } from '@friends/core/ids';
import type { Reader } from '@friends/core/sync/source';

/** Stands where a group's name would, for what is mine alone. */
export const PERSONAL = 'Personal';

/** "you", or "Bo and you". */
export function wordPeople(reader: Reader, groupId: string, ids: readonly PersonId[], me: PersonId): string {
  const people = ids.map((id) => personIn(reader, groupId, id));
  return listed(people.map(({ id, name }) => (id === me ? 'you' : name)));
}
