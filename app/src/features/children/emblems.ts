import Baby from 'lucide-react-native/icons/baby';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { Emblem } from '../../ui/Tile';

export const CHILDREN: Emblem = { icon: Baby, hue: 'amber' };
export const HAND_OVER: Emblem = { icon: KeyRound, hue: 'violet' };
