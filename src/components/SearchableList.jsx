import SearchX from 'lucide-react-native/icons/search-x';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useLanguage} from '../context/LanguageContext';
import {SCREEN_MARGIN, spacing} from '../theme/metrics';
import AppList from './AppList';
import EmptyState from './EmptyState';
import SearchField from './SearchField';

/** A search field above the records that findRecords(text) returns. text is trimmed. */
function SearchableList({
  placeholder,
  findRecords,
  renderRecord,
  renderHeader,
}) {
  const {t} = useLanguage();
  const [typedText, setTypedText] = useState('');
  const text = typedText.trim();

  return (
    <>
      <SearchField
        placeholder={placeholder}
        value={typedText}
        onChange={setTypedText}
        style={styles.field}
      />
      <AppList
        resetKey={text}
        data={findRecords(text)}
        renderItem={({item}) => renderRecord(item)}
        ListHeaderComponent={renderHeader?.(text)}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('common.noMatches')}
            message={t('common.noMatchesHint')}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: {marginHorizontal: SCREEN_MARGIN, marginBottom: spacing.sm},
});

export default SearchableList;
