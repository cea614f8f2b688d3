import { z } from 'zod';
import { InGroup } from '../groups/access';
import { currentId, memberOf } from '../groups/rows';
import { PersonId } from '../ids';
import type { Refusal } from '../refusal';
import { defineCommand } from '../sync/command';
import { mainSpace } from '../sync/space';
import type { Transaction } from '../sync/transaction';
import { inMenu, outOfReach } from './access';
import { Attendance, Guests, Sitting, sittingKey } from './rows';
import { sweepLater } from './sweep';
import { type Eaters, eatersAt } from './views';

const AtSitting = InGroup.extend(Sitting.shape);

function attend(
  tx: Transaction,
  { groupId, ...sitting }: z.infer<typeof AtSitting>,
  { outIds, guests }: Pick<Eaters, 'outIds' | 'guests'>,
): Refusal | void {
  tx.put(Attendance, mainSpace(groupId), { id: sittingKey(sitting), data: { ...sitting, outIds, guests } });
  sweepLater(tx, groupId);
  return outOfReach(sitting.date, tx.at);
}

/** Any member says it for anyone, since the cook is often just told. */
export const setEating = defineCommand({
  name: 'setEating',
  input: AtSitting.extend({ personId: PersonId, isEating: z.boolean() }),
  ...inMenu,
  run({ personId, isEating, ...sitting }, tx) {
    if (!memberOf(tx, sitting.groupId, personId)) return 'not_found';
    const id = currentId(tx, sitting.groupId, personId);
    const { outIds, guests } = eatersAt(tx, sitting.groupId, sitting);
    const others = outIds.filter((each) => each !== id);
    return attend(tx, sitting, { guests, outIds: isEating ? others : [...others, id] });
  },
});

export const setMealGuests = defineCommand({
  name: 'setMealGuests',
  input: AtSitting.extend({ guests: Guests }),
  ...inMenu,
  run: ({ guests, ...sitting }, tx) =>
    attend(tx, sitting, { ...eatersAt(tx, sitting.groupId, sitting), guests }),
});
