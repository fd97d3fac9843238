import {useMemo} from 'react';
import {getHeadacheRisk} from '../../catalog/headacheRisk';
import {findSimilarPerfumes} from '../../catalog/similarity';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import PerfumeCard, {VISIBLE_CARD_COUNT} from '../../components/PerfumeCard';
import Rail from '../../components/Rail';
import RiskBadge from '../../components/RiskBadge';
import Section from '../../components/Section';
import {useCatalog} from '../../context/CatalogContext';
import {useLanguage} from '../../context/LanguageContext';

function SimilarPerfumes({perfume}) {
  const {t} = useLanguage();
  const catalog = useCatalog();
  const matches = useMemo(
    () => findSimilarPerfumes(catalog, perfume.id),
    [catalog, perfume.id],
  );

  return (
    <Section title={t('perfume.similar')}>
      {matches.length > 0 ? (
        <Rail visibleCount={VISIBLE_CARD_COUNT}>
          {matches.map(match => (
            <PerfumeCard
              key={match.perfume.id}
              perfume={match.perfume}
              ribbonTitle={t('perfume.match', {
                percent: Math.round(match.score * 100),
              })}>
              <RiskBadge risk={getHeadacheRisk(catalog, match.perfume)} />
            </PerfumeCard>
          ))}
        </Rail>
      ) : (
        <Column isInset>
          <AppText color="textSecondary">{t('perfume.noSimilar')}</AppText>
        </Column>
      )}
    </Section>
  );
}

export default SimilarPerfumes;
