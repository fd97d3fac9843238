import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {memo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Chip from '../../components/Chip';
import Rail from '../../components/Rail';
import {useTriggerNoteIds} from '../../context/CatalogContext';
import {useLanguage} from '../../context/LanguageContext';
import {spacing} from '../../theme/metrics';
import ActiveFilterChips from './ActiveFilterChips';
import FilterSheet from './FilterSheet';

/** The filter chips, with the selected ones first. */
function FilterBar({filters, onChange}) {
  const {t} = useLanguage();
  const hasTriggers = useTriggerNoteIds().length > 0;
  const [openFilterName, setOpenFilterName] = useState(null);
  const updateFilters = changes => onChange({...filters, ...changes});
  const sheetFilterNames = [
    !filters.brandId && 'brand',
    'note',
    !filters.yearRange && 'year',
    'excludedNote',
  ].filter(Boolean);

  return (
    <View style={styles.bar}>
      {/* The key returns the rail to its start, where a newly selected chip appears. */}
      <Rail key={JSON.stringify(filters)} gap="sm">
        <ActiveFilterChips filters={filters} onUpdate={updateFilters} />
        {hasTriggers && !filters.excludesTriggers && (
          <Chip
            title={t('search.filters.withoutTriggers')}
            onPress={() => updateFilters({excludesTriggers: true})}
          />
        )}
        {!filters.nameOnly && (
          <Chip
            title={t('search.filters.name')}
            onPress={() => updateFilters({nameOnly: true})}
          />
        )}
        {sheetFilterNames.map(filterName => (
          <Chip
            key={filterName}
            title={t(`search.filters.${filterName}`)}
            trailingIcon={ChevronDown}
            onPress={() => setOpenFilterName(filterName)}
          />
        ))}
      </Rail>
      {openFilterName && (
        <FilterSheet
          filterName={openFilterName}
          filters={filters}
          onUpdate={updateFilters}
          onClose={() => setOpenFilterName(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({bar: {paddingBottom: spacing.sm}});

export default memo(FilterBar);
