import SearchX from 'lucide-react-native/icons/search-x';
import {memo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useLanguage} from '../context/LanguageContext';
import {useDebouncedValue} from '../hooks/useDebouncedValue';
import {SCREEN_MARGIN, spacing} from '../theme/metrics';
import AppList from './AppList';
import EmptyState from './EmptyState';
import SearchField from './SearchField';

const Matches = memo(({text, findRecords, renderRecord, renderHeader}) => {
  const {t} = useLanguage();

  return (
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
  );
});

/** A search field above the records that findRecords(text) returns. text is trimmed. */
function SearchableList({placeholder, ...matchProps}) {
  const [typedText, setTypedText] = useState('');
  const text = useDebouncedValue(typedText.trim());

  return (
    <>
      <SearchField
        placeholder={placeholder}
        value={typedText}
        onChange={setTypedText}
        style={styles.field}
      />
      <Matches text={text} {...matchProps} />
    </>
  );
}

const styles = StyleSheet.create({
  field: {marginHorizontal: SCREEN_MARGIN, marginBottom: spacing.sm},
});

export default SearchableList;
