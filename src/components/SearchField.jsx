import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {StyleSheet} from 'react-native';
import {useLanguage} from '../context/LanguageContext';
import {useTheme} from '../context/ThemeContext';
import {radii, spacing} from '../theme/metrics';
import AppTextInput from './AppTextInput';
import Icon from './Icon';
import IconButton from './IconButton';
import Row from './Row';

function SearchField({placeholder, value, onChange, style}) {
  const {colors} = useTheme();
  const {t} = useLanguage();

  return (
    <Row style={[styles.field, {backgroundColor: colors.surface}, style]}>
      <Icon glyph={Search} size={20} color="textSecondary" />
      <AppTextInput
        role="searchbox"
        label={placeholder}
        placeholder={placeholder}
        value={value}
        onChange={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value !== '' && (
        <IconButton
          icon={X}
          size={18}
          color="textSecondary"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: {
    paddingStart: spacing.md,
    paddingEnd: spacing.xs,
    borderRadius: radii.control,
  },
});

export default SearchField;
