import {useCallback, useState} from 'react';
import {StyleSheet} from 'react-native';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import TabHeader from '../../components/TabHeader';
import {useLanguage} from '../../context/LanguageContext';
import {useCustomPerfumeCreation} from '../../hooks/useCustomPerfumeCreation';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {SCREEN_MARGIN, spacing} from '../../theme/metrics';
import FilterBar from './FilterBar';
import {hasActiveFilters, NO_FILTERS} from './filters';
import Landing from './Landing';
import SearchResults from './SearchResults';
import SelectionBar from './SelectionBar';

function EncyclopediaScreen() {
  const {t} = useLanguage();
  const [text, setText] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [selectedIds, setSelectedIds] = useState(null);
  const createCustomPerfume = useCustomPerfumeCreation(perfume => {
    setText(perfume.nameEn);
    setFilters(NO_FILTERS);
  });
  const searchText = useDebouncedValue(text);
  const isSearching =
    searchText.trim() !== '' ||
    selectedIds !== null ||
    hasActiveFilters(filters);

  const selectFamily = useCallback(
    familyId => setFilters({...NO_FILTERS, familyId}),
    [],
  );
  const clearSearch = useCallback(() => {
    setText('');
    setFilters(NO_FILTERS);
  }, []);

  return (
    <Screen>
      <TabHeader title={t('common.tabs.Encyclopedia')} />
      <SearchField
        placeholder={t('search.placeholder')}
        value={text}
        onChange={setText}
        style={styles.field}
      />
      <FilterBar filters={filters} onChange={setFilters} />
      {isSearching ? (
        <SearchResults
          text={searchText}
          filters={filters}
          selectedIds={selectedIds}
          onSelectionChange={setSelectedIds}
          onClear={clearSearch}
          onCreate={createCustomPerfume}
        />
      ) : (
        <Landing onSelectFamily={selectFamily} />
      )}
      {selectedIds && (
        <SelectionBar
          selectedIds={selectedIds}
          onFinish={() => setSelectedIds(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: {marginHorizontal: SCREEN_MARGIN, marginBottom: spacing.md},
});

export default EncyclopediaScreen;
