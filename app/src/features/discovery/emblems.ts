import BookUser from 'lucide-react-native/icons/book-user';
import Link2 from 'lucide-react-native/icons/link-2';
import type { Emblem } from '../../ui/Tile';

export const CONTACTS_EMBLEM: Emblem = { icon: BookUser, hue: 'green' };
export const LINK_EMBLEM: Emblem = { icon: Link2, hue: 'blue' };
