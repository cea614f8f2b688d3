import type { Purpose, Tool } from '@friends/core/groups/tools';
import Calendar from 'lucide-react-native/icons/calendar';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Gift from 'lucide-react-native/icons/gift';
import House from 'lucide-react-native/icons/house';
import Image from 'lucide-react-native/icons/image';
import Luggage from 'lucide-react-native/icons/luggage';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plane from 'lucide-react-native/icons/plane';
import Shapes from 'lucide-react-native/icons/shapes';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Star from 'lucide-react-native/icons/star';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import Wallet from 'lucide-react-native/icons/wallet';
import type { Emblem } from '../../ui/Tile';

type Labelled = Emblem & { label: string };

export const PURPOSES: Record<Purpose, Labelled & { detail: string }> = {
  friends: { label: 'Friends', detail: 'Nights out and catching up', icon: Users, hue: 'violet' },
  household: { label: 'Household', detail: 'Family or flatmates', icon: House, hue: 'green' },
  trip: { label: 'Trip', detail: 'Going somewhere together', icon: Plane, hue: 'blue' },
  team: { label: 'Team', detail: 'A sport, a band or a club', icon: Trophy, hue: 'amber' },
  other: { label: 'Other', detail: 'Just the basics', icon: Shapes, hue: 'pink' },
};

export const TOOLS: Record<Tool, Labelled> = {
  chat: { label: 'Chats', icon: MessageCircle, hue: 'violet' },
  calendar: { label: 'Calendar', icon: Calendar, hue: 'coral' },
  tasks: { label: 'Tasks', icon: CircleCheck, hue: 'green' },
  photos: { label: 'Photos', icon: Image, hue: 'blue' },
  kids: { label: 'Points and rewards', icon: Star, hue: 'amber' },
  lists: { label: 'Lists', icon: ShoppingCart, hue: 'blue' },
  menu: { label: 'Week menu', icon: Utensils, hue: 'coral' },
  notes: { label: 'Notes', icon: StickyNote, hue: 'amber' },
  expenses: { label: 'Expenses', icon: Wallet, hue: 'green' },
  nearby: { label: 'Nearby', icon: MapPin, hue: 'blue' },
  draws: { label: 'Gift draws', icon: Gift, hue: 'pink' },
  trip: { label: 'Trips', icon: Luggage, hue: 'violet' },
};

export const PRODUCT_EMBLEMS: readonly Emblem[] = [TOOLS.chat, TOOLS.calendar, TOOLS.tasks, TOOLS.lists];
