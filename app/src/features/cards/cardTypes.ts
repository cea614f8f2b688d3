import { datePollCard } from '../datePolls/card';
import { drawCard } from '../draws/card';
import { eventCard } from '../events/card';
import { expenseCard } from '../expenses/card';
import { listCard } from '../lists/card';
import { dishCard } from '../menu/card';
import { taskCard } from '../tasks/card';
import { tripCard } from '../trips/card';
import type { CardType } from './CardType';

export const CARD_TYPES: readonly CardType[] = [
  eventCard,
  taskCard,
  listCard,
  expenseCard,
  datePollCard,
  tripCard,
  drawCard,
  dishCard,
];
