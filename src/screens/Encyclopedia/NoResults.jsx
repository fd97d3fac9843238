import Plus from 'lucide-react-native/icons/plus';
import {Fragment, useEffect, useState} from 'react';
import {suggestPerfumes} from '../../catalog/search';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Section from '../../components/Section';
import {useSearchIndex} from '../../context/CatalogContext';
import {useLanguage} from '../../context/LanguageContext';

// Suggestions wait for a pause, so that they never delay typing.
const SUGGESTION_DELAY = 150;

function NoResults({text, renderPerfume, onClear, onCreate}) {
  const {t} = useLanguage();
  const searchIndex = useSearchIndex();
  const [suggestions, setSuggestions] = useState([]);

  useEffect(() => {
    const timer = setTimeout(
      () => setSuggestions(suggestPerfumes(searchIndex, text)),
      SUGGESTION_DELAY,
    );
    return () => clearTimeout(timer);
  }, [searchIndex, text]);

  return (
    <>
      <EmptyState title={t('search.noResults')}>
        <Button
          variant="tinted"
          title={t('search.clearFilters')}
          onPress={onClear}
        />
        <Button
          variant="secondary"
          icon={Plus}
          title={t('search.addCustomPerfume')}
          onPress={() => onCreate(text.trim())}
        />
      </EmptyState>
      {suggestions.length > 0 && (
        <Section title={t('search.didYouMean')}>
          {suggestions.map(perfume => (
            <Fragment key={perfume.id}>{renderPerfume(perfume)}</Fragment>
          ))}
        </Section>
      )}
    </>
  );
}

export default NoResults;
