import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Column from '../../components/Column';
import PerfumeRow from '../../components/PerfumeRow';
import RatingBadge from '../../components/RatingBadge';
import Row from '../../components/Row';
import TriggerBadge from '../../components/TriggerBadge';
import {useLanguage} from '../../context/LanguageContext';
import {useTheme} from '../../context/ThemeContext';
import {usePerfumeText} from '../../hooks/usePerfumeText';
import {joinFacts} from '../../i18n/createLocalizer';
import {SCREEN_MARGIN} from '../../theme/metrics';
import SwipeToDelete from './SwipeToDelete';

function CollectionRow({item, isFocused, onPress, onMoveToOwned, onDelete}) {
  const {t} = useLanguage();
  const {colors} = useTheme();
  const {perfume, rating, sizeMl, wearCount} = item;
  const {brandName} = usePerfumeText(perfume);
  const isWished = item.kind === 'wishlist';
  const wearText =
    wearCount > 0
      ? t('collection.wornCount', {count: wearCount})
      : t('collection.notWorn');
  const usageText = joinFacts([
    sizeMl && t('collection.size', {size: sizeMl}),
    wearText,
  ]);
  const badges = (
    <>
      {rating !== null && <RatingBadge rating={rating} />}
      <TriggerBadge perfume={perfume} />
    </>
  );

  return (
    <SwipeToDelete recordId={item.id} onDelete={onDelete}>
      <Row
        gap="none"
        testID={isFocused ? 'focusedItem' : undefined}
        style={{
          backgroundColor: isFocused ? colors.accentSurface : colors.background,
        }}>
        <PerfumeRow
          perfume={perfume}
          subtitle={brandName ?? ''}
          trailing={
            isWished ? null : (
              <Column gap="xs" align="flex-end">
                {badges}
              </Column>
            )
          }
          accessibilityActions={[{name: 'delete', label: t('common.delete')}]}
          onAccessibilityAction={onDelete}
          onPress={onPress}
          style={styles.row}>
          {isWished ? (
            <Row gap="xs" isWrapped>
              {badges}
            </Row>
          ) : (
            <AppText variant="caption" color="textSecondary">
              {usageText}
            </AppText>
          )}
        </PerfumeRow>
        {isWished && (
          <Button
            variant="tinted"
            title={t('collection.gotIt')}
            label={t('collection.moveToOwned')}
            onPress={onMoveToOwned}
            style={styles.move}
          />
        )}
      </Row>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  row: {flex: 1},
  move: {marginEnd: SCREEN_MARGIN},
});

export default CollectionRow;
