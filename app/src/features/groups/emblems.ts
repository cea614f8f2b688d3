import type { Purpose, Tool } from '@friends/core/groups/tools';
import Calendar from 'lucide-react-native/icons/calendar';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import House from 'lucide-react-native/icons/house';
import Image from 'lucide-react-native/icons/image';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plane from 'lucide-react-native/icons/plane';
import Shapes from 'lucide-react-native/icons/shapes';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import type { Emblem } from '../../ui/Tile';

type Labelled = Emblem & { label: string };

export const PURPOSES: Record<Purpose, Labelled & { detail: string }> = {
  friends: { label: 'Friends', detail: 'Nights out and catching up', icon: Users, hue: 'violet' },
  household: { label: 'Household', detail: 'Family or flatmates', icon: House, hue: 'green' },
  trip: { label: 'Trip', detail: 'Going somewhere together', icon: Plane, hue: 'blue' },
  team: { label: 'Team', detail: 'A sport, a band or a club', icon: Trophy, hue: 'amber' },
  other: { label: 'Other', detail: 'Just the basics', icon: Shapes, hue: 'pink' },
};

export const TOOLS = {
  chat: { label: 'Chats', icon: MessageCircle, hue: 'violet' },
  calendar: { label: 'Calendar', icon: Calendar, hue: 'coral' },
  tasks: { label: 'Tasks', icon: CircleCheck, hue: 'green' },
  photos: { label: 'Photos', icon: Image, hue: 'blue' },
  nearby: { label: 'Nearby', icon: MapPin, hue: 'blue' },
} satisfies Partial<Record<Tool, Labelled>>;

export const PRODUCT_EMBLEMS: readonly Emblem[] = [TOOLS.chat, TOOLS.calendar, TOOLS.tasks, TOOLS.photos];
