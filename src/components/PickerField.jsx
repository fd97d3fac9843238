import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import {StyleSheet} from 'react-native';
import {useLanguage} from '../context/LanguageContext';
import {useTheme} from '../context/ThemeContext';
import {radii, spacing} from '../theme/metrics';
import AppText from './AppText';
import Field from './Field';
import Icon from './Icon';
import IconButton from './IconButton';
import Row from './Row';
import Touchable from './Touchable';

/** A field whose value is chosen elsewhere, usually in a sheet. With onClear, a chosen value can be removed. */
function PickerField({
  label,
  valueText,
  placeholder,
  leading,
  icon = ChevronDown,
  hint,
  error,
  onPress,
  onClear,
  style,
}) {
  const {colors} = useTheme();
  const {t} = useLanguage();
  const canClear = Boolean(onClear && valueText);
  const text = valueText || placeholder;

  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <Row
        gap="none"
        style={[
          styles.frame,
          {borderColor: error ? colors.danger : colors.border},
        ]}>
        <Touchable
          label={`${label}: ${text}`}
          onPress={() => onPress()}
          style={styles.button}>
          {leading}
          <AppText
            color={valueText ? 'textPrimary' : 'textSecondary'}
            numberOfLines={2}
            style={styles.text}>
            {text}
          </AppText>
          {!canClear && <Icon glyph={icon} size={18} color="textSecondary" />}
        </Touchable>
        {canClear && (
          <IconButton
            icon={X}
            size={18}
            color="textSecondary"
            label={t('common.remove', {name: valueText})}
            onPress={onClear}
          />
        )}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: {borderWidth: 1, borderRadius: radii.control},
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 46,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  text: {flex: 1},
});

export default PickerField;
