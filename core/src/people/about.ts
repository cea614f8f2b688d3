import type { Refusal } from '../refusal';
import type { DataOf } from '../sync/row';
import { friendsSpace } from '../sync/space';
import type { Transaction } from '../sync/transaction';
import { About, aboutOf, profileOf } from './rows';

/** Brings what the actor's friends see up to date with their profile, and with these changes. */
export function updateAbout(tx: Transaction, changes: Partial<DataOf<typeof About>> = {}): Refusal | void {
  const profile = profileOf(tx, tx.actor);
  if (!profile) return 'name_needed';
  const { name, avatar = null } = profile.data;
  const blank = { name, avatar, cover: null, bio: '', interests: [], birthday: null };
  if (!aboutOf(tx, tx.actor)) tx.put(About, friendsSpace(tx.actor), { id: tx.actor, data: blank });
  const about = aboutOf(tx, tx.actor);
  const isCurrent = about?.data.name === name && about.data.avatar?.id === avatar?.id;
  if (about && !(isCurrent && Object.keys(changes).length === 0))
    tx.update(About, about, { name, avatar, ...changes });
}
