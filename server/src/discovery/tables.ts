import type { PersonId } from '@friends/core/ids';

export interface DiscoveryTables {
  book_numbers: { person: PersonId; number_hash: Buffer };
  checked_numbers: { person: PersonId; number_hash: Buffer; checked_at: Date };
}
