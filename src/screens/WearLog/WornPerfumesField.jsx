import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {getPerfume} from '../../catalog/lookups';
import AppText from '../../components/AppText';
import Field from '../../components/Field';
import Icon from '../../components/Icon';
import PerfumePickerSheet from '../../components/PerfumePickerSheet';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import {useCatalog} from '../../context/CatalogContext';
import {useLanguage} from '../../context/LanguageContext';
import {useTheme} from '../../context/ThemeContext';
import {useCustomPerfumeCreation} from '../../hooks/useCustomPerfumeCreation';
import {radii, spacing} from '../../theme/metrics';
import QuickPicks from './QuickPicks';
import WornPerfumeTile, {TILE_SIZE} from './WornPerfumeTile';

function WornPerfumesField({value: perfumeIds, onChange, error}) {
  const {t} = useLanguage();
  const {colors} = useTheme();
  const catalog = useCatalog();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const addPerfume = perfume =>
    onChange([...new Set([...perfumeIds, perfume.id])]);
  const createCustomPerfume = useCustomPerfumeCreation(addPerfume);

  return (
    <Field label={t('wear.question')} error={error}>
      <Row isWrapped align="flex-start">
        {perfumeIds.map(perfumeId => (
          <WornPerfumeTile
            key={perfumeId}
            perfume={getPerfume(catalog, perfumeId)}
            onRemove={() => onChange(perfumeIds.filter(id => id !== perfumeId))}
          />
        ))}
        <Touchable onPress={() => setIsPickerOpen(true)} style={styles.addTile}>
          <View style={[styles.addFrame, {borderColor: colors.textDisabled}]}>
            <Icon glyph={Plus} color="accent" />
          </View>
          <AppText variant="detail" weight="medium" color="accent">
            {perfumeIds.length > 0
              ? t('wear.addAnother')
              : t('search.choosePerfume')}
          </AppText>
        </Touchable>
      </Row>
      <QuickPicks excludedIds={perfumeIds} onSelect={addPerfume} />
      {isPickerOpen && (
        <PerfumePickerSheet
          excludedIds={perfumeIds}
          onSelect={addPerfume}
          onCreate={createCustomPerfume}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  addTile: {width: TILE_SIZE, gap: spacing.xs},
  addFrame: {
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.control,
  },
});

export default WornPerfumesField;
