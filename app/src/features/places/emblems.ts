import type { PlaceCategory } from '@friends/core/places/categories';
import Banknote from 'lucide-react-native/icons/banknote';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Beer from 'lucide-react-native/icons/beer';
import Binoculars from 'lucide-react-native/icons/binoculars';
import BookOpen from 'lucide-react-native/icons/book-open';
import Building from 'lucide-react-native/icons/building';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Coffee from 'lucide-react-native/icons/coffee';
import Croissant from 'lucide-react-native/icons/croissant';
import Drama from 'lucide-react-native/icons/drama';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Fuel from 'lucide-react-native/icons/fuel';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Hammer from 'lucide-react-native/icons/hammer';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import Palette from 'lucide-react-native/icons/palette';
import Pill from 'lucide-react-native/icons/pill';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import TrainFront from 'lucide-react-native/icons/train-front';
import Trees from 'lucide-react-native/icons/trees';
import Utensils from 'lucide-react-native/icons/utensils';
import type { Emblem } from '../../ui/Tile';

export const PLACE_EMBLEMS: Record<PlaceCategory, Emblem> = {
  cafe: { icon: Coffee, hue: 'amber' },
  restaurant: { icon: Utensils, hue: 'coral' },
  bar: { icon: Beer, hue: 'amber' },
  supermarket: { icon: ShoppingCart, hue: 'green' },
  bakery: { icon: Croissant, hue: 'amber' },
  pharmacy: { icon: Pill, hue: 'green' },
  hardware: { icon: Hammer, hue: 'violet' },
  shop: { icon: ShoppingBag, hue: 'violet' },
  hotel: { icon: BedDouble, hue: 'blue' },
  museum: { icon: Palette, hue: 'pink' },
  cinema: { icon: Clapperboard, hue: 'pink' },
  theatre: { icon: Drama, hue: 'pink' },
  sight: { icon: Binoculars, hue: 'violet' },
  park: { icon: Trees, hue: 'green' },
  sport: { icon: Dumbbell, hue: 'coral' },
  library: { icon: BookOpen, hue: 'blue' },
  school: { icon: GraduationCap, hue: 'blue' },
  health: { icon: Stethoscope, hue: 'green' },
  bank: { icon: Banknote, hue: 'green' },
  station: { icon: TrainFront, hue: 'blue' },
  fuel: { icon: Fuel, hue: 'coral' },
  worship: { icon: Landmark, hue: 'violet' },
  city: { icon: Building, hue: 'violet' },
  other: { icon: MapPin, hue: 'blue' },
};
