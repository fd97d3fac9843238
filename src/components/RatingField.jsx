import Star from 'lucide-react-native/icons/star';
import StarHalf from 'lucide-react-native/icons/star-half';
import {StyleSheet, View} from 'react-native';
import {useLanguage} from '../context/LanguageContext';
import {MAXIMUM_RATING, RATING_STEP} from '../domain/collection';
import {TOUCH_TARGET} from '../theme/metrics';
import Column from './Column';
import Field from './Field';
import Icon from './Icon';
import Row from './Row';
import TextButton from './TextButton';
import Touchable from './Touchable';

const STAR_SIZE = 32;
const STAR_NUMBERS = Array.from(
  {length: MAXIMUM_RATING},
  (_, index) => index + 1,
);

/** A tap on a star sets a whole rating, and a second tap takes half a star off. value may be null. */
function RatingField({value, onChange}) {
  const {t} = useLanguage();
  const valueText = value
    ? t('collection.ratingValue', {rating: value})
    : t('collection.notRated');

  return (
    <Field
      label={`${t('collection.rating')}: ${valueText}`}
      hint={t('collection.ratingHint')}>
      <Row gap="none">
        {STAR_NUMBERS.map(starNumber => {
          const halfRating = starNumber - RATING_STEP;
          const nextRating = value === starNumber ? halfRating : starNumber;
          return (
            <Touchable
              key={starNumber}
              label={t('collection.setRating', {rating: nextRating})}
              onPress={() => onChange(nextRating)}
              style={styles.star}>
              <Icon
                glyph={Star}
                size={STAR_SIZE}
                color="accent"
                isFilled={value >= starNumber}
              />
              {value === halfRating && (
                <View style={[StyleSheet.absoluteFill, styles.half]}>
                  <Icon
                    glyph={StarHalf}
                    size={STAR_SIZE}
                    color="accent"
                    isFilled
                    isDirectional
                  />
                </View>
              )}
            </Touchable>
          );
        })}
        <Column isFlexible align="flex-end">
          {value !== null && (
            <TextButton
              title={t('common.clear')}
              onPress={() => onChange(null)}
            />
          )}
        </Column>
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  star: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  half: {alignItems: 'center', justifyContent: 'center'},
});

export default RatingField;
