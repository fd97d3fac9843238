import {searchEntities} from '../../catalog/search';
import {getInitial, sortByName} from '../../catalog/sorting';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import SearchableList from '../../components/SearchableList';
import Section from '../../components/Section';
import {useCatalog, useSearchIndex} from '../../context/CatalogContext';
import {useLanguage} from '../../context/LanguageContext';
import DirectoryRow from './DirectoryRow';

/** An A to Z list. params.recordKind is 'brands', 'perfumers' or 'notes'; params.brandKind narrows the brands. */
function DirectoryScreen({route}) {
  const {recordKind, brandKind} = route.params;
  const {t, language} = useLanguage();
  const catalog = useCatalog();
  const searchIndex = useSearchIndex();
  const isListed = record => !brandKind || record.kind === brandKind;

  function findRows(text) {
    if (text) {
      return searchEntities(searchIndex, text)
        [recordKind].filter(isListed)
        .map(record => ({id: record.id, record}));
    }
    return sortByName(catalog[recordKind].filter(isListed), language).map(
      (record, index, records) => {
        const initial = getInitial(record, language);
        const startsGroup =
          index === 0 || initial !== getInitial(records[index - 1], language);
        return {id: record.id, record, heading: startsGroup && initial};
      },
    );
  }

  return (
    <Screen>
      <Header
        title={
          brandKind
            ? t(`search.brandKinds.${brandKind}`)
            : t(`search.directories.${recordKind}`)
        }
      />
      <SearchableList
        placeholder={t(`search.placeholders.${recordKind}`)}
        findRecords={findRows}
        renderRecord={({record, heading}) => (
          <>
            {heading && <Section title={heading} />}
            <DirectoryRow record={record} recordKind={recordKind} />
          </>
        )}
      />
    </Screen>
  );
}

export default DirectoryScreen;
