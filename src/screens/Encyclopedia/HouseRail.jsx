import {useNavigation} from '@react-navigation/native';
import BrandPlate from '../../components/BrandPlate';
import Rail from '../../components/Rail';
import Section from '../../components/Section';
import Touchable from '../../components/Touchable';
import {useCatalog} from '../../context/CatalogContext';
import {useLanguage} from '../../context/LanguageContext';

const HOUSE_COUNT = 8;

/** The houses of one kind, ordered by their most prominent perfume. */
function HouseRail({brandKind}) {
  const navigation = useNavigation();
  const {t, localize} = useLanguage();
  const {perfumes, brandsById} = useCatalog();
  const brands = [...new Set(perfumes.map(perfume => perfume.brandId))]
    .map(brandId => brandsById.get(brandId))
    .filter(brand => brand?.kind === brandKind)
    .slice(0, HOUSE_COUNT);

  return (
    <Section
      title={t(`search.brandKinds.${brandKind}`)}
      onSeeAll={() =>
        navigation.navigate('Directory', {recordKind: 'brands', brandKind})
      }>
      <Rail>
        {brands.map(brand => (
          <Touchable
            key={brand.id}
            label={localize(brand)}
            onPress={() => navigation.navigate('Brand', {brandId: brand.id})}>
            <BrandPlate brand={brand} width={141} />
          </Touchable>
        ))}
      </Rail>
    </Section>
  );
}

export default HouseRail;
