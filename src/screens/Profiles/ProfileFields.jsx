import Check from 'lucide-react-native/icons/check';
import {StyleSheet, Text} from 'react-native';
import CurrencyField from '../../components/CurrencyField';
import Field from '../../components/Field';
import Icon from '../../components/Icon';
import Selectable from '../../components/Selectable';
import TextField from '../../components/TextField';
import Touchable from '../../components/Touchable';
import {useLanguage} from '../../context/LanguageContext';
import {PROFILE_EMOJIS} from '../../domain/profile';
import {PROFILE_COLORS} from '../../theme/colors';
import {radii, TOUCH_TARGET} from '../../theme/metrics';
import SwatchGrid from './SwatchGrid';

/** The name, color, emoji and currency fields of a useForm form. */
function ProfileFields({form}) {
  const {t} = useLanguage();
  const {values, setValue, getFieldProps} = form;

  return (
    <>
      <TextField
        label={t('profiles.name')}
        placeholder={t('profiles.namePlaceholder')}
        autoCapitalize="words"
        {...getFieldProps('name')}
      />
      <Field label={t('profiles.color')}>
        <SwatchGrid label={t('profiles.color')}>
          {Object.entries(PROFILE_COLORS).map(([colorName, color]) => (
            <Touchable
              key={colorName}
              role="radio"
              label={t(`profiles.colors.${colorName}`)}
              aria-checked={color === values.color}
              onPress={() => setValue('color', color)}
              style={[styles.swatch, {backgroundColor: color}]}>
              {color === values.color && <Icon glyph={Check} color="white" />}
            </Touchable>
          ))}
        </SwatchGrid>
      </Field>
      <Field label={t('profiles.emoji')}>
        <SwatchGrid label={t('profiles.emoji')}>
          {PROFILE_EMOJIS.map(emoji => (
            <Selectable
              key={emoji}
              label={emoji}
              isSelected={emoji === values.emoji}
              onPress={() => setValue('emoji', emoji)}
              style={styles.swatch}>
              <Text allowFontScaling={false} style={styles.emoji}>
                {emoji}
              </Text>
            </Selectable>
          ))}
        </SwatchGrid>
      </Field>
      <CurrencyField
        label={t('profiles.currency')}
        hint={t('profiles.currencyHint')}
        {...getFieldProps('currency')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  emoji: {fontSize: 20},
});

export default ProfileFields;
