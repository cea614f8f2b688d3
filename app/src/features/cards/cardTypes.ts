import { datePollCard } from '../datePolls/card';
import { eventCard } from '../events/card';
import { expenseCard } from '../expenses/card';
import type { CardType } from './CardType';

export const CARD_TYPES: readonly CardType[] = [eventCard, datePollCard, expenseCard];
