import { wordPerson } from '@friends/core/groups/views';
import type { PersonId } from '@friends/core/ids';
import type { Reader } from '@friends/core/sync/source';
import { listed } from '@friends/core/words';

/** "you", or "Bo and you". */
export function wordPeople(reader: Reader, groupId: string, ids: readonly PersonId[], me: PersonId): string {
  return listed(ids.map((id) => wordPerson(reader, groupId, id, me)));
}
