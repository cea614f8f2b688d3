import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import type { Emblem } from '../../ui/Tile';

export const DATE_POLL: Emblem = { icon: CalendarSearch, hue: 'amber' };
