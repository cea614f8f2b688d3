import { countsThings, type ListRow } from '@friends/core/lists/rows';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { Emblem } from '../../ui/Tile';
import { TOOLS } from '../groups/emblems';

const PLAIN_LIST: Emblem = { icon: ListChecks, hue: 'violet' };
export const ALL_SHOPPING: Emblem = { icon: ShoppingBasket, hue: 'green' };

export const emblemOf = (list: ListRow): Emblem => (countsThings(list) ? TOOLS.lists : PLAIN_LIST);
