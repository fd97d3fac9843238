import Footprints from 'lucide-react-native/icons/footprints';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Salad from 'lucide-react-native/icons/salad';
import Wind from 'lucide-react-native/icons/wind';

export const AREA_ICONS = {
  exercise: Footprints,
  nutrition: Salad,
  sleep: MoonStar,
  meditation: Wind,
};
