import {getHeadacheRisk} from '../../catalog/headacheRisk';
import AppText from '../../components/AppText';
import BilingualTitle from '../../components/BilingualTitle';
import Column from '../../components/Column';
import FactList from '../../components/FactList';
import RiskBadge from '../../components/RiskBadge';
import Row from '../../components/Row';
import TextButton from '../../components/TextButton';
import TriggerBadge from '../../components/TriggerBadge';
import {useCatalog} from '../../context/CatalogContext';
import {useLanguage} from '../../context/LanguageContext';
import {usePerfumeText} from '../../hooks/usePerfumeText';
import {usePushScreen} from '../../hooks/usePushScreen';

function PerfumeSummary({perfume}) {
  const {t, localize} = useLanguage();
  const catalog = useCatalog();
  const pushScreen = usePushScreen();
  const {brandName} = usePerfumeText(perfume);
  const {brandId, year, form} = perfume;
  const family = catalog.familiesById.get(perfume.familyId);
  const perfumerLinks = perfume.perfumerIds.map(perfumerId => ({
    text: localize(catalog.perfumersById.get(perfumerId)),
    onPress: () => pushScreen('Perfumer', {perfumerId}),
  }));
  const facts = [
    {
      label: t('perfume.year'),
      values: [{text: year ?? t('perfume.unknownYear')}],
    },
    family && {label: t('perfume.family'), values: [{text: localize(family)}]},
    form && {
      label: t('perfume.form'),
      values: [{text: t(`perfume.forms.${form}`)}],
    },
    {
      label:
        perfumerLinks.length > 1
          ? t('perfume.perfumers')
          : t('perfume.perfumer'),
      values:
        perfumerLinks.length > 0
          ? perfumerLinks
          : [{text: t('perfume.notDisclosed')}],
    },
  ].filter(Boolean);
  const description = localize(perfume, 'desc');

  return (
    <Column gap="md">
      <Column>
        <Row justify="space-between" isWrapped>
          {catalog.brandsById.has(brandId) ? (
            <TextButton
              title={brandName}
              onPress={() => pushScreen('Brand', {brandId})}
            />
          ) : (
            <AppText variant="label" color="textSecondary">
              {brandName ?? ''}
            </AppText>
          )}
          <Row gap="xs">
            <TriggerBadge perfume={perfume} />
            <RiskBadge risk={getHeadacheRisk(catalog, perfume)} />
          </Row>
        </Row>
        <BilingualTitle record={perfume} />
      </Column>
      <FactList facts={facts} />
      {Boolean(description) && (
        <AppText variant="paragraph">{description}</AppText>
      )}
    </Column>
  );
}

export default PerfumeSummary;
