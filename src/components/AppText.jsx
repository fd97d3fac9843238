import {Text} from 'react-native';
import {useLanguage} from '../context/LanguageContext';
import {useServices} from '../context/ServicesContext';
import {useTheme} from '../context/ThemeContext';
import {
  containsArabic,
  detectDirection,
  forceDirection,
} from '../domain/textDirection';
import {getTextStyle} from '../theme/typography';

const MAXIMUM_FONT_SCALE = 2;

/**
 * children is a string or a number; color is a theme color name. Text runs in
 * the app's direction unless isVerbatim, which is for text that the user typed
 * and for names in the other language.
 */
function AppText({
  variant = 'body',
  weight,
  color = 'textPrimary',
  isCentered = false,
  isVerbatim = false,
  style,
  children,
  ...textProps
}) {
  const {layout} = useServices();
  const {colors} = useTheme();
  const {direction} = useLanguage();
  const text = String(children);
  const textAlign = isCentered ? 'center' : layout.startTextAlign;
  const textDirection = detectDirection(text);
  const writingDirection = (isVerbatim && textDirection) || direction;

  return (
    <Text
      maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
      style={[
        getTextStyle({variant, weight, isArabic: containsArabic(text)}),
        {
          color: colors[color],
          textAlign,
        },
        textDirection && {writingDirection},
        style,
      ]}
      {...textProps}>
      {forceDirection(text, writingDirection)}
    </Text>
  );
}

export default AppText;
