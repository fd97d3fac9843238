import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Field from '../../components/Field';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Selectable from '../../components/Selectable';
import {useLanguage} from '../../context/LanguageContext';
import {MOODS} from '../../domain/wear';
import {MOOD_COLORS} from '../../theme/colors';
import {MOOD_ICONS} from '../../theme/icons';
import {spacing} from '../../theme/metrics';

function MoodField({value, onChange, error}) {
  const {t} = useLanguage();

  return (
    <Field label={t('wear.mood')} error={error}>
      <Row
        role="radiogroup"
        aria-label={t('wear.mood')}
        isWrapped
        align="stretch">
        {MOODS.map(mood => {
          const isSelected = mood === value;
          return (
            <Selectable
              key={mood}
              isSelected={isSelected}
              onPress={() => onChange(mood)}
              style={styles.tile}>
              <Icon glyph={MOOD_ICONS[mood]} color={MOOD_COLORS[mood]} />
              <AppText
                variant="label"
                weight={isSelected ? 'semibold' : 'regular'}
                color={isSelected ? 'accent' : 'textPrimary'}
                isCentered>
                {t(`wear.moods.${mood}`)}
              </AppText>
            </Selectable>
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  tile: {flexBasis: '30%', flexGrow: 1, paddingVertical: spacing.sm, gap: 2},
});

export default MoodField;
