import {StyleSheet, View} from 'react-native';
import {searchEntities} from '../../catalog/search';
import BrandPlate from '../../components/BrandPlate';
import Chip from '../../components/Chip';
import DiscImage from '../../components/DiscImage';
import Rail from '../../components/Rail';
import {useSearchIndex} from '../../context/CatalogContext';
import {useLanguage} from '../../context/LanguageContext';
import {usePushScreen} from '../../hooks/usePushScreen';
import {spacing} from '../../theme/metrics';

const MINIMUM_TEXT_LENGTH = 2;
const MATCHES_PER_KIND = 3;

/** The houses, notes and perfumers that the search text names. */
function EntityMatches({text}) {
  const {t, localize} = useLanguage();
  const searchIndex = useSearchIndex();
  const pushScreen = usePushScreen();
  if (text.trim().length < MINIMUM_TEXT_LENGTH) {
    return null;
  }

  const {brands, notes, perfumers} = searchEntities(searchIndex, text);
  const createChips = (records, routeName, parameterName) =>
    records
      .slice(0, MATCHES_PER_KIND)
      .map(record => (
        <Chip
          key={`${routeName}:${record.id}`}
          title={localize(record)}
          label={`${t(`search.entityKinds.${routeName}`)}: ${localize(record)}`}
          leading={
            routeName === 'Brand' ? (
              <BrandPlate brand={record} width={39} />
            ) : (
              <DiscImage record={record} size={26} />
            )
          }
          onPress={() => pushScreen(routeName, {[parameterName]: record.id})}
        />
      ));
  const chips = [
    ...createChips(brands, 'Brand', 'brandId'),
    ...createChips(notes, 'Note', 'noteId'),
    ...createChips(perfumers, 'Perfumer', 'perfumerId'),
  ];

  return (
    chips.length > 0 && (
      <View style={styles.container}>
        <Rail gap="sm">{chips}</Rail>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  container: {paddingVertical: spacing.sm},
});

export default EntityMatches;
