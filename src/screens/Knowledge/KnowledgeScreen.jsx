import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {getBrandsWithTimeline} from '../../catalog/knowledge';
import {sortByName} from '../../catalog/sorting';
import AppList from '../../components/AppList';
import Column from '../../components/Column';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import {useCatalog} from '../../context/CatalogContext';
import {useLanguage} from '../../context/LanguageContext';
import {spacing} from '../../theme/metrics';
import KnowledgeCard from './KnowledgeCard';
import TimelineRow from './TimelineRow';

const KINDS = ['anecdote', 'mark', 'timeline'];

function KnowledgeScreen() {
  const {t, language} = useLanguage();
  const catalog = useCatalog();
  const [kind, setKind] = useState(KINDS[0]);

  return (
    <Screen>
      <Header title={t('more.routes.Knowledge')} />
      <Column isInset style={styles.segments}>
        <SegmentedControl
          options={KINDS}
          getTitle={option => t(`knowledge.kinds.${option}`)}
          value={kind}
          onChange={setKind}
        />
      </Column>
      {kind === 'timeline' ? (
        <AppList
          key={kind}
          data={sortByName(getBrandsWithTimeline(catalog), language)}
          renderItem={({item}) => <TimelineRow brand={item} />}
        />
      ) : (
        <AppList
          key={kind}
          data={catalog.knowledgeItems.filter(item => item.kind === kind)}
          renderItem={({item}) => <KnowledgeCard item={item} />}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: {paddingBottom: spacing.sm},
});

export default KnowledgeScreen;
