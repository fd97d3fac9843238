import {memo, useCallback, useMemo, useState} from 'react';
import {searchPerfumes} from '../../catalog/search';
import {sortByName} from '../../catalog/sorting';
import AppList from '../../components/AppList';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import PerfumeRow from '../../components/PerfumeRow';
import Row from '../../components/Row';
import SortButton from '../../components/SortButton';
import TextButton from '../../components/TextButton';
import {useSearchIndex, useTriggerNoteIds} from '../../context/CatalogContext';
import {useLanguage} from '../../context/LanguageContext';
import {toggleValue} from '../../domain/lists';
import {useOpenPerfume} from '../../hooks/useOpenPerfume';
import EntityMatches from './EntityMatches';
import {getSearchCriteria} from './filters';
import NoResults from './NoResults';

const SORT_FUNCTIONS = {
  relevance: perfumes => perfumes,
  name: sortByName,
  newest: perfumes =>
    [...perfumes].sort(
      (first, second) => (second.year ?? 0) - (first.year ?? 0),
    ),
};

/** selectedIds is null outside multi-select; the screen holds it so that a selection outlasts several searches. */
function SearchResults({
  text,
  filters,
  selectedIds,
  onSelectionChange,
  onClear,
  onCreate,
}) {
  const {t, language} = useLanguage();
  const searchIndex = useSearchIndex();
  const triggerNoteIds = useTriggerNoteIds();
  const openPerfume = useOpenPerfume();
  const [sortOrder, setSortOrder] = useState('relevance');
  const perfumes = useMemo(() => {
    const matches = searchPerfumes(
      searchIndex,
      getSearchCriteria(text, filters, triggerNoteIds),
    );
    return SORT_FUNCTIONS[sortOrder](matches, language);
  }, [searchIndex, text, filters, triggerNoteIds, sortOrder, language]);
  const togglePerfume = useCallback(
    perfume => onSelectionChange(ids => toggleValue(ids, perfume.id)),
    [onSelectionChange],
  );

  const renderPerfume = perfume => (
    <PerfumeRow
      perfume={perfume}
      isSelected={selectedIds?.includes(perfume.id)}
      onPress={selectedIds ? togglePerfume : openPerfume}
    />
  );

  return (
    <>
      {perfumes.length > 0 && (
        <Column isInset>
          <Row gap="lg">
            <Column isFlexible>
              <AppText
                variant="detail"
                color="textSecondary"
                aria-live="polite">
                {t('common.perfumeCount', {count: perfumes.length})}
              </AppText>
            </Column>
            {!selectedIds && (
              <TextButton
                title={t('search.select')}
                onPress={() => onSelectionChange([])}
              />
            )}
            <SortButton
              options={Object.keys(SORT_FUNCTIONS)}
              value={sortOrder}
              onChange={setSortOrder}
            />
          </Row>
        </Column>
      )}
      <AppList
        data={perfumes}
        resetKey={JSON.stringify([text, filters, sortOrder])}
        renderItem={({item}) => renderPerfume(item)}
        ListHeaderComponent={<EntityMatches text={text} />}
        ListEmptyComponent={
          <NoResults
            text={text}
            renderPerfume={renderPerfume}
            onClear={onClear}
            onCreate={onCreate}
          />
        }
      />
    </>
  );
}

export default memo(SearchResults);
