import { defineEndpoint } from '../api/endpoint';
import { WithToken } from '../groups/inviteLinks';
import { OfDraw, OfParticipant } from './access';
import type { SeatPage, SeatPreview } from './seatPage';
import { WishChange } from './wishes';

export const drawNamesEndpoint = defineEndpoint('/api/draws/draw', OfDraw).answers<null>();

export const seatLinkEndpoint = defineEndpoint('/api/draws/link', OfParticipant).answers<{ token: string }>();

// The rest are open to anyone who holds the link.

/** Opens nothing. It gives the browser the cookie by which it is known when it does. */
export const previewSeatEndpoint = defineEndpoint('/api/draws/seat', WithToken).answers<SeatPreview>();

export const openSeatEndpoint = defineEndpoint('/api/draws/seat/open', WithToken).answers<SeatPage>();

export const seatWishEndpoint = defineEndpoint('/api/draws/seat/wish', WithToken.extend(WishChange)).answers<
  SeatPage['wishes']
>();
