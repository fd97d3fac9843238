import {PROFILE_COLORS} from '../../src/theme/colors';

export const SAMPLE_PROFILES = {
  collector: {en: 'Me', ar: 'أنا', emoji: '🌿', color: PROFILE_COLORS.teal},
  empty: {en: 'Dad', ar: 'أبي', emoji: '🦅', color: PROFILE_COLORS.indigo},
  sensitive: {en: 'Mom', ar: 'أمي', emoji: '🌸', color: PROFILE_COLORS.rose},
};
