import Pencil from 'lucide-react-native/icons/pencil';
import Trophy from 'lucide-react-native/icons/trophy';
import {getPerfume, getPerfumeNoteIds} from '../../catalog/lookups';
import Column from '../../components/Column';
import Deferred from '../../components/Deferred';
import ExportCardButton from '../../components/ExportCardButton';
import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import {useCatalog} from '../../context/CatalogContext';
import {useLanguage} from '../../context/LanguageContext';
import {joinFacts} from '../../i18n/createLocalizer';
import DiarySection from './DiarySection';
import HeadachePanel from './HeadachePanel';
import HeroScrollView from './HeroScrollView';
import PerfumeActions from './PerfumeActions';
import PerfumeCarousel from './PerfumeCarousel';
import PerfumeSummary from './PerfumeSummary';
import Pyramid from './Pyramid';
import SeasonsAndTimes from './SeasonsAndTimes';
import SimilarPerfumes from './SimilarPerfumes';

function PerfumeScreen({navigation, route}) {
  const {perfumeId} = route.params;
  const {t, localize} = useLanguage();
  const perfume = getPerfume(useCatalog(), perfumeId);

  const awardsText = perfume.awards
    .map(award => joinFacts([localize(award, 'title'), award.year]))
    .join('\n');

  const headerActions = !perfume.isUnknown && (
    <>
      {perfume.isCustom && (
        <IconButton
          icon={Pencil}
          label={t('common.edit')}
          onPress={() => navigation.navigate('CustomPerfumeForm', {perfumeId})}
        />
      )}
      <ExportCardButton subjectKind="perfume" subjectId={perfumeId} />
    </>
  );

  return (
    <Screen>
      <HeroScrollView
        title={localize(perfume)}
        actions={headerActions}
        tintColor={perfume.color}
        hero={<PerfumeCarousel perfume={perfume} />}>
        <Column isInset gap="lg">
          <PerfumeSummary perfume={perfume} />
          {perfume.awards.length > 0 && (
            <Notice tone="warning" icon={Trophy} title={awardsText} />
          )}
        </Column>
        <Deferred>
          {getPerfumeNoteIds(perfume).length > 0 && (
            <Pyramid perfume={perfume} />
          )}
          <Column isInset gap="lg">
            {perfume.seasons.length > 0 && (
              <SeasonsAndTimes perfume={perfume} />
            )}
            <HeadachePanel perfume={perfume} />
          </Column>
          <DiarySection perfume={perfume} />
          <SimilarPerfumes perfume={perfume} />
        </Deferred>
      </HeroScrollView>
      {!perfume.isUnknown && <PerfumeActions perfume={perfume} />}
    </Screen>
  );
}

export default PerfumeScreen;
