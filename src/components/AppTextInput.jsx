import {StyleSheet, TextInput} from 'react-native';
import {useLanguage} from '../context/LanguageContext';
import {useTheme} from '../context/ThemeContext';
import {spacing, TOUCH_TARGET} from '../theme/metrics';
import {FONTS} from '../theme/typography';

function AppTextInput({label, value, onChange, style, ...inputProps}) {
  const {colors} = useTheme();
  const {isRtl} = useLanguage();

  return (
    <TextInput
      aria-label={label}
      value={value}
      onChangeText={onChange}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      maxFontSizeMultiplier={2}
      // TextInput alignment is physical, unlike that of Text.
      style={[
        styles.input,
        isRtl ? styles.right : styles.left,
        {color: colors.textPrimary},
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingVertical: spacing.sm,
    fontFamily: FONTS.regular,
    fontSize: 15,
  },
  left: {textAlign: 'left'},
  right: {textAlign: 'right'},
});

export default AppTextInput;
