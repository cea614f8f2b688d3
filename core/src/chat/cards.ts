import { members } from '../groups/access';
import { activeMembers, memberOf } from '../groups/rows';
import { isPairHome } from '../homes';
import { mainSpace } from '../sync/space';
import type { Transaction } from '../sync/transaction';
import type { CardRef } from './rows';

/** The group whose row a card in this home's chat shows. */
export const cardHome = (home: string, card: CardRef): string => card.groupId ?? home;

/** A group's chat shows that group's rows. Two people's chat shows those of a group that both are in. */
export function mayShowCard(tx: Transaction, home: string, card: CardRef): boolean {
  const groupId = cardHome(home, card);
  const isShared = isPairHome(home)
    ? !members({ groupId }, tx) &&
      activeMembers(tx, home).every(({ id }) => memberOf(tx, groupId, id)?.data.status === 'active')
    : groupId === home;
  return isShared && tx.has({ space: mainSpace(groupId), kind: card.kind, id: card.id });
}
