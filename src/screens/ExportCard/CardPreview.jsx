import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLanguage} from '../../context/LanguageContext';
import {useServices} from '../../context/ServicesContext';
import {useTheme} from '../../context/ThemeContext';
import {CARD_PREVIEW_SHADOW} from '../../theme/cardTheme';
import {SCREEN_MARGIN} from '../../theme/metrics';
import BilingualCard from './BilingualCard';

/** The card at its export layout, scaled to fit, so that lines wrap as they will in the image. */
function CardPreview({content, size}) {
  const {t, language} = useLanguage();
  const {colors} = useTheme();
  const {pixelRatio} = useServices().viewCapture;
  const [layout, setLayout] = useState(null);
  const scale =
    layout &&
    Math.min(
      (layout.width - 2 * SCREEN_MARGIN) / (size.width / pixelRatio),
      (layout.height - 2 * SCREEN_MARGIN) / (size.height / pixelRatio),
    );

  return (
    <View
      accessible
      role="img"
      aria-label={t('cards.preview', {name: content.name[language]})}
      onLayout={({nativeEvent}) => setLayout(nativeEvent.layout)}
      style={[styles.container, {backgroundColor: colors.surface}]}>
      {layout && (
        <View aria-hidden style={[styles.card, {transform: [{scale}]}]}>
          <BilingualCard key={size.id} content={content} size={size} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  card: {boxShadow: CARD_PREVIEW_SHADOW},
});

export default CardPreview;
