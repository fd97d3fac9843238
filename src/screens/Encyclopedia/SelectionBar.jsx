import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import Button from '../../components/Button';
import KindSheet from '../../components/KindSheet';
import Row from '../../components/Row';
import {useLanguage} from '../../context/LanguageContext';
import {useTheme} from '../../context/ThemeContext';
import {useAddToCollection} from '../../hooks/useAddToCollection';
import {SCREEN_MARGIN, spacing} from '../../theme/metrics';

function SelectionBar({selectedIds, onFinish}) {
  const {t} = useLanguage();
  const {colors} = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const addToCollection = useAddToCollection(onFinish);
  const count = selectedIds.length;

  return (
    <Row style={[styles.bar, {borderColor: colors.border}]}>
      <Button
        variant="secondary"
        title={t('common.cancel')}
        onPress={onFinish}
      />
      <Button
        icon={Plus}
        title={
          count > 0
            ? t('search.addSelected', {selectedCount: count})
            : t('search.selectHint')
        }
        isDisabled={count === 0}
        isFlexible
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <KindSheet
          onSelect={kind => addToCollection({perfumeIds: selectedIds, kind})}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
  },
});

export default SelectionBar;
