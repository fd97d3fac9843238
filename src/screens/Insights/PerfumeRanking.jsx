import {View} from 'react-native';
import {getPerfume} from '../../catalog/lookups';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import PerfumeRow from '../../components/PerfumeRow';
import QueryView from '../../components/QueryView';
import Section from '../../components/Section';
import {useCatalog} from '../../context/CatalogContext';
import {useLanguage} from '../../context/LanguageContext';
import {useOpenPerfume} from '../../hooks/useOpenPerfume';
import {RANKING_LENGTH} from '../../queries/insights';

/** The first rows of a query over the whole diary. getRows(data) returns {perfumeId, subtitle, trailing} rows. */
function PerfumeRanking({title, emptyText, query, getRows}) {
  const {t} = useLanguage();
  const catalog = useCatalog();
  const openPerfume = useOpenPerfume();

  function renderRows(data) {
    const rows = getRows(data.slice(0, RANKING_LENGTH));
    return (
      <View>
        <Column isInset>
          <AppText variant="detail" color="textSecondary">
            {rows.length > 0 ? t('insights.allTime') : emptyText}
          </AppText>
        </Column>
        {rows.map(({perfumeId, subtitle, trailing = null}, index) => (
          <PerfumeRow
            key={index}
            perfume={getPerfume(catalog, perfumeId)}
            subtitle={subtitle}
            trailing={trailing}
            onPress={openPerfume}
          />
        ))}
      </View>
    );
  }

  return (
    <Section title={title}>
      <QueryView query={query}>{renderRows}</QueryView>
    </Section>
  );
}

export default PerfumeRanking;
