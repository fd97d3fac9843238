import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import {useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import BottomBar from '../../components/BottomBar';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import DirectionView from '../../components/DirectionView';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import {useCatalog} from '../../context/CatalogContext';
import {useLanguage} from '../../context/LanguageContext';
import {CARD_SIZES} from '../../theme/cardTheme';
import BilingualCard from './BilingualCard';
import {createCardContent} from './cardContent';
import CardPreview from './CardPreview';
import SizePicker from './SizePicker';
import {useCardExport} from './useCardExport';

function ExportCardScreen({route}) {
  const {subjectKind, subjectId} = route.params;
  const {t} = useLanguage();
  const catalog = useCatalog();
  const [size, setSize] = useState(CARD_SIZES.story);
  const {job, cardRef, isDenied, startExport, finishExport, dismissDenial} =
    useCardExport(subjectId);
  const content = useMemo(
    () => createCardContent(catalog, subjectKind, subjectId),
    [catalog, subjectKind, subjectId],
  );

  return (
    <>
      {job && (
        // A capture needs a mounted, untransformed view, so this one is behind the opaque Screen.
        <DirectionView
          aria-hidden
          direction="ltr"
          style={[StyleSheet.absoluteFill, styles.captureLayer]}>
          <BilingualCard
            ref={cardRef}
            content={content}
            size={job.size}
            onReady={finishExport}
          />
        </DirectionView>
      )}
      <Screen>
        <Header title={t('common.exportCard')} />
        <CardPreview content={content} size={size} />
        <SizePicker selectedSize={size} onSelect={setSize} />
        <BottomBar>
          <Button
            title={t('cards.save')}
            icon={Download}
            variant="secondary"
            isFlexible
            isBusy={job?.destination === 'gallery'}
            onPress={() => startExport('gallery', size)}
          />
          <Button
            title={t('cards.share')}
            icon={Share}
            isFlexible
            isBusy={job?.destination === 'shareSheet'}
            onPress={() => startExport('shareSheet', size)}
          />
        </BottomBar>
      </Screen>
      {isDenied && (
        <ConfirmDialog
          title={t('cards.denied.title')}
          message={t('cards.denied.message')}
          confirmTitle={t('cards.denied.share')}
          onConfirm={() => startExport('shareSheet', size)}
          onCancel={dismissDenial}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  captureLayer: {overflow: 'hidden', pointerEvents: 'none'},
});

export default ExportCardScreen;
