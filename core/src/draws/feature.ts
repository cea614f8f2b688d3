import type { Feature } from '../sync/model';
import { secretGrants } from './access';
import { createDraw, deleteDraw, editDraw } from './commands';
import { drawNames, unwrapName } from './drawing';
import { addExclusion, removeExclusion } from './exclusions';
import { endSeatLink, makeSeatLink, openSeat, setSeatWish } from './heldSeats';
import { joinDraw, leaveDraw } from './joining';
import { mendDraws } from './mending';
import { Draw, DrawEntry, Exclusion, Slip, Wish } from './rows';
import { setWish } from './wishes';

export const draws: Feature = {
  kinds: [Draw, DrawEntry, Exclusion, Wish, Slip],
  commands: [
    createDraw,
    editDraw,
    deleteDraw,
    joinDraw,
    leaveDraw,
    addExclusion,
    removeExclusion,
    setWish,
    drawNames,
    unwrapName,
    mendDraws,
    makeSeatLink,
    endSeatLink,
    openSeat,
    setSeatWish,
  ],
  grants: secretGrants,
};
