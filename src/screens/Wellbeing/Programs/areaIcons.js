import Flower from 'lucide-react-native/icons/flower-2';
import Footprints from 'lucide-react-native/icons/footprints';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Salad from 'lucide-react-native/icons/salad';

export const AREA_ICONS = {
  exercise: Footprints,
  nutrition: Salad,
  sleep: MoonStar,
  meditation: Flower,
};
