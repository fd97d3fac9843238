import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Carousel} from 'react-native-reanimated-carousel';
import {getPerfumeNotes} from '../../catalog/lookups';
import AppText from '../../components/AppText';
import DirectionView from '../../components/DirectionView';
import Row from '../../components/Row';
import {useCatalog} from '../../context/CatalogContext';
import {useLanguage} from '../../context/LanguageContext';
import {useTheme} from '../../context/ThemeContext';
import {useMeasuredWidth} from '../../hooks/useMeasuredWidth';
import {radii, spacing} from '../../theme/metrics';
import CarouselSlide, {SLIDE_HEIGHT} from './CarouselSlide';

// Seconds of the release velocity that count toward the next slide, so that a flick or a slow drag both turn it.
const SNAP_MOMENTUM = 0.2;

// Leaves vertical drags to the page.
const configurePanGesture = gesture => gesture.activeOffsetX([-10, 10]);

/** The carousel only runs left to right, so Arabic reverses the slides and starts from the last. */
function PerfumeCarousel({perfume}) {
  const {t, isRtl, direction} = useLanguage();
  const {colors} = useTheme();
  const catalog = useCatalog();
  const [width, onLayout] = useMeasuredWidth();
  const [chosenSlide, setChosenSlide] = useState('bottle');
  const notes = getPerfumeNotes(catalog, perfume);
  const brand = catalog.brandsById.get(perfume.brandId);
  const slides = [
    'bottle',
    notes.length > 0 && 'notes',
    brand && 'house',
  ].filter(Boolean);
  const orderedSlides = isRtl ? [...slides].reverse() : slides;
  const activeSlide = slides.includes(chosenSlide) ? chosenSlide : slides[0];
  const renderSlide = slide => (
    <CarouselSlide
      slide={slide}
      perfume={perfume}
      notes={notes}
      brand={brand}
    />
  );

  return (
    <View role="img" accessible aria-label={t(`perfume.slides.${activeSlide}`)}>
      <DirectionView
        direction="ltr"
        onLayout={onLayout}
        style={styles.viewport}>
        {width === 0 ? (
          renderSlide(activeSlide)
        ) : (
          <Carousel
            key={[direction, ...slides].join()}
            testID="carousel"
            data={orderedSlides}
            defaultIndex={orderedSlides.indexOf(activeSlide)}
            style={{width, height: SLIDE_HEIGHT}}
            snapMode="nearest"
            snapMomentum={SNAP_MOMENTUM}
            onConfigurePanGesture={configurePanGesture}
            onSnapToItem={index => setChosenSlide(orderedSlides[index])}
            renderItem={({item}) => renderSlide(item)}
          />
        )}
      </DirectionView>
      <Row justify="center" gap="xs" style={styles.footer}>
        {slides.length > 1 &&
          slides.map(slide => (
            <View
              key={slide}
              style={[
                styles.dot,
                slide === activeSlide
                  ? [styles.activeDot, {backgroundColor: colors.accent}]
                  : {backgroundColor: colors.textDisabled},
              ]}
            />
          ))}
        <AppText variant="tab" color="textOnTint" style={styles.caption}>
          {t('perfume.illustration')}
        </AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: {height: SLIDE_HEIGHT},
  footer: {height: 28},
  dot: {width: 6, height: 6, borderRadius: radii.round},
  activeDot: {width: 22},
  caption: {position: 'absolute', end: spacing.lg},
});

export default PerfumeCarousel;
