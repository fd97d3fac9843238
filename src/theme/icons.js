import Crown from 'lucide-react-native/icons/crown';
import Flame from 'lucide-react-native/icons/flame';
import Gem from 'lucide-react-native/icons/gem';
import Heart from 'lucide-react-native/icons/heart';
import Leaf from 'lucide-react-native/icons/leaf';
import Moon from 'lucide-react-native/icons/moon';
import Palette from 'lucide-react-native/icons/palette';
import Smile from 'lucide-react-native/icons/smile';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Target from 'lucide-react-native/icons/target';
import Zap from 'lucide-react-native/icons/zap';

export const MOOD_ICONS = {
  happy: Smile,
  calm: Leaf,
  energetic: Zap,
  romantic: Heart,
  tired: Moon,
  focused: Target,
};

export const MEDAL_ICONS = {
  first_wear: Sparkles,
  streak_7: Flame,
  variety_10: Palette,
  streak_30: Crown,
  collector_25: Gem,
};
