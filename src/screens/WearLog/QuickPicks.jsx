import {StyleSheet, View} from 'react-native';
import {getPerfume} from '../../catalog/lookups';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import PerfumeChip from '../../components/PerfumeChip';
import Rail from '../../components/Rail';
import {useCatalog} from '../../context/CatalogContext';
import {useLanguage} from '../../context/LanguageContext';
import {useFamiliarPerfumeIds} from '../../hooks/useFamiliarPerfumeIds';
import {SCREEN_MARGIN} from '../../theme/metrics';

const PICK_COUNT = 12;

/** Recently worn and owned perfumes, one tap each. */
function QuickPicks({excludedIds, onSelect}) {
  const {t} = useLanguage();
  const catalog = useCatalog();
  const perfumes = useFamiliarPerfumeIds()
    .filter(perfumeId => !excludedIds.includes(perfumeId))
    .map(perfumeId => getPerfume(catalog, perfumeId))
    .filter(perfume => !perfume.isUnknown)
    .slice(0, PICK_COUNT);
  if (perfumes.length === 0) {
    return null;
  }

  return (
    <Column gap="xs">
      <AppText variant="detail" color="textSecondary">
        {t('wear.quickPicks')}
      </AppText>
      <View style={styles.fullBleed}>
        <Rail gap="sm">
          {perfumes.map(perfume => (
            <PerfumeChip
              key={perfume.id}
              perfume={perfume}
              onPress={onSelect}
            />
          ))}
        </Rail>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  fullBleed: {marginHorizontal: -SCREEN_MARGIN},
});

export default QuickPicks;
