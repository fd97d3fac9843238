import Languages from 'lucide-react-native/icons/languages';
import {StyleSheet} from 'react-native';
import {useLanguage} from '../context/LanguageContext';
import {useTheme} from '../context/ThemeContext';
import {useSaveSetting} from '../hooks/useSaveSetting';
import {radii, spacing, TOUCH_TARGET} from '../theme/metrics';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

function LanguageToggle() {
  const {colors} = useTheme();
  const {t, otherLanguage} = useLanguage();
  const saveSetting = useSaveSetting();
  const languageName = t(`common.languageNames.${otherLanguage}`);

  return (
    <Touchable
      label={languageName}
      accessibilityHint={t('common.switchLanguage')}
      onPress={() => saveSetting('language', otherLanguage)}
      style={[
        styles.toggle,
        {backgroundColor: colors.background, borderColor: colors.border},
      ]}>
      <Icon glyph={Languages} size={16} />
      <AppText
        variant="detail"
        weight="medium"
        isVerbatim
        maxFontSizeMultiplier={1.3}>
        {languageName}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    height: TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.round,
  },
});

export default LanguageToggle;
