import type { z } from 'zod';
import { passOnSeats } from '../events/passOnSeats';
import { isFreeHome } from '../homes';
import { PersonId } from '../ids';
import type { Refusal } from '../refusal';
import { defineCommand } from '../sync/command';
import type { Transaction } from '../sync/transaction';
import { requiredText } from '../text';
import { groupHome, InGroup, mayManage, members } from './access';
import { addManaged, endMembership } from './membership';
import { Member, memberOf, type MemberRow } from './rows';

export const TheirName = requiredText(60, 'Enter their name.');

const OfPerson = InGroup.extend({ personId: PersonId });

/** Someone who is only a name so far. With the id of one that was removed, it brings that one back. */
export const addPlaceholder = defineCommand({
  name: 'addPlaceholder',
  input: OfPerson.extend({ name: TheirName }),
  homes: ({ groupId, personId }) => [groupId, personId],
  allow: members,
  run({ groupId, personId, name }, tx) {
    const before = memberOf(tx, groupId, personId)?.data;
    const isFree = before
      ? before.type === 'placeholder' && before.status === 'removed'
      : isFreeHome(tx, personId);
    if (!isFree) return 'already_exists';
    if (before && !mayManage(tx, groupId, tx.actor, personId)) return 'not_allowed';
    const addedBy = before?.addedBy ?? tx.actor;
    return addManaged(tx, groupId, { personId, name, type: 'placeholder', addedBy });
  },
});

export const renamePlaceholder = defineCommand({
  name: 'renamePlaceholder',
  input: OfPerson.extend({ name: TheirName }),
  homes: groupHome,
  allow: members,
  run: (input, tx) =>
    changeManaged(tx, input, (member) =>
      member.data.type === 'placeholder' ? tx.update(Member, member, { name: input.name }) : 'not_allowed',
    ),
});

/** Takes a child or a placeholder out of the group. Their name stays on what names them. */
export const removeManaged = defineCommand({
  name: 'removeManaged',
  input: OfPerson,
  homes: groupHome,
  allow: members,
  run: (input, tx) =>
    changeManaged(tx, input, (member) =>
      passOnSeats(tx, input.groupId, () => endMembership(tx, input.groupId, member, 'removed')),
    ),
});

function changeManaged(
  tx: Transaction,
  { groupId, personId }: z.infer<typeof OfPerson>,
  change: (member: MemberRow) => Refusal | void,
): Refusal | void {
  const member = memberOf(tx, groupId, personId);
  if (member?.data.status !== 'managed') return 'not_found';
  return mayManage(tx, groupId, tx.actor, personId) ? change(member) : 'not_allowed';
}
