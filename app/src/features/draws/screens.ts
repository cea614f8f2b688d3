import type { OfDraw } from '@friends/core/draws/access';
import type { InGroup } from '@friends/core/groups/access';
import type { Screens } from '../../navigation/routes';
import { DrawsScreen } from './DrawsScreen';
import { EditDrawScreen } from './editor/EditDrawScreen';
import { NewDrawScreen } from './editor/NewDrawScreen';
import { ExclusionsScreen } from './exclusions/ExclusionsScreen';
import { DrawScreen } from './page/DrawScreen';
import { SeatLinkScreen } from './seat/SeatLinkScreen';
import { SeatScreen } from './seat/SeatScreens';
import { WishesScreen } from './WishesScreen';

export type DrawRoutes = {
  Draws: InGroup;
  NewDraw: InGroup & { eventId?: string; occurrence?: string };
  Draw: OfDraw;
  EditDraw: OfDraw;
  Exclusions: OfDraw;
  Wishes: OfDraw & { personId: string };
  SeatLink: OfDraw & { personId: string };
  Seat: { token: string };
};

const DRAWS = 'groups/:groupId/draws';

export const drawScreens: Screens<keyof DrawRoutes> = {
  Draws: { path: DRAWS, title: 'Gift draws', Screen: DrawsScreen },
  NewDraw: { path: `${DRAWS}/new`, title: 'New gift draw', Screen: NewDrawScreen },
  Draw: { path: `${DRAWS}/:drawId`, title: 'Gift draw', Screen: DrawScreen },
  EditDraw: { path: `${DRAWS}/:drawId/edit`, title: 'Edit gift draw', Screen: EditDrawScreen },
  Exclusions: { path: `${DRAWS}/:drawId/exclusions`, title: 'Exclusions', Screen: ExclusionsScreen },
  Wishes: { path: `${DRAWS}/:drawId/wishes/:personId`, title: 'Wishes', Screen: WishesScreen },
  SeatLink: { path: `${DRAWS}/:drawId/link/:personId`, title: 'Link to a seat', Screen: SeatLinkScreen },
  Seat: { path: 'gift/:token', title: 'Gift draw', Screen: SeatScreen },
};
