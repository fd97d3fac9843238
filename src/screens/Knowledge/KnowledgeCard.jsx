import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import {useCatalog} from '../../context/CatalogContext';
import {useLanguage} from '../../context/LanguageContext';
import {joinFacts} from '../../i18n/createLocalizer';
import {SCREEN_MARGIN, spacing} from '../../theme/metrics';
import KnowledgeBody from './KnowledgeBody';

function KnowledgeCard({item}) {
  const {localize} = useLanguage();
  const house = useCatalog().brandsById.get(item.houseId);
  const overline = joinFacts([house && localize(house), item.year]);

  return (
    <Card style={styles.card}>
      <View>
        {overline !== '' && (
          <AppText variant="detail" weight="semibold" color="accent">
            {overline}
          </AppText>
        )}
        <AppText role="heading" variant="title">
          {localize(item, 'title')}
        </AppText>
      </View>
      <KnowledgeBody item={item} house={house} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: SCREEN_MARGIN,
    marginVertical: spacing.sm,
    padding: spacing.lg,
  },
});

export default KnowledgeCard;
