import Ban from 'lucide-react-native/icons/ban';
import Headphones from 'lucide-react-native/icons/headphones';
import Star from 'lucide-react-native/icons/star';
import Users from 'lucide-react-native/icons/users';
import type { Emblem } from '../../ui/Tile';

export const FRIENDS: Emblem = { icon: Users, hue: 'pink' };
export const CLOSE_FRIENDS: Emblem = { icon: Star, hue: 'amber' };
export const BLOCKED: Emblem = { icon: Ban, hue: 'coral' };
export const PLAYING: Emblem = { icon: Headphones, hue: 'violet' };
