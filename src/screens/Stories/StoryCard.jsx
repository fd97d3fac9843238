import BookOpen from 'lucide-react-native/icons/book-open';
import Quote from 'lucide-react-native/icons/quote';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import {useLanguage} from '../../context/LanguageContext';
import {getLocalDate} from '../../domain/dates';
import {joinFacts} from '../../i18n/createLocalizer';
import {SCREEN_MARGIN, spacing} from '../../theme/metrics';

function StoryCard({story, onPress}) {
  const {t, formatDate} = useLanguage();
  const isQuote = story.kind === 'quote';

  return (
    <Card
      fill={isQuote ? 'accentSurface' : undefined}
      onPress={onPress}
      style={styles.card}>
      <Row>
        <Icon glyph={isQuote ? Quote : BookOpen} size={16} color="accent" />
        <AppText variant="detail" weight="medium" color="accent">
          {joinFacts([
            t(`knowledge.stories.kinds.${story.kind}`),
            formatDate(getLocalDate(story.createdAt)),
          ])}
        </AppText>
      </Row>
      <AppText
        variant={isQuote ? 'title' : 'paragraph'}
        isVerbatim
        numberOfLines={6}>
        {story.excerpt}
      </AppText>
      {story.source && (
        <AppText
          variant="detail"
          color="textOnTint"
          isVerbatim
          numberOfLines={2}>
          {story.source}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: spacing.md,
    padding: spacing.lg,
  },
});

export default StoryCard;
