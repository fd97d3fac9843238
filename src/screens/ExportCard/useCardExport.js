import {useRef, useState} from 'react';
import {useLanguage} from '../../context/LanguageContext';
import {useServices} from '../../context/ServicesContext';
import {useSnackbar} from '../../context/SnackbarContext';

/**
 * startExport(destination, size) creates `job`, unless one is running;
 * destination is 'gallery' or 'shareSheet'. While there is a job, the caller
 * mounts a card of job.size with cardRef, and calls finishExport when it is ready.
 */
export function useCardExport(subjectId) {
  const {viewCapture, gallery, shareSheet} = useServices();
  const {t} = useLanguage();
  const showSnackbar = useSnackbar();
  const cardRef = useRef(null);
  const [job, setJob] = useState(null);
  const [isDenied, setIsDenied] = useState(false);

  function startExport(destination, size) {
    showSnackbar(null);
    setIsDenied(false);
    setJob(runningJob => runningJob ?? {destination, size});
  }

  async function saveToGallery(uri) {
    if ((await gallery.saveImage(uri)) === 'denied') {
      setIsDenied(true);
    } else {
      showSnackbar({message: t('cards.saved')});
    }
  }

  async function finishExport() {
    const {id: sizeId, width, height} = job.size;
    // An id that was restored from a backup can hold characters that a file name cannot.
    const fileStem = subjectId.replace(/[^\w-]/g, '');
    try {
      const uri = await viewCapture.captureView(cardRef.current, {
        width,
        height,
        fileName: `nafha-${fileStem}-${sizeId}.png`,
      });
      if (job.destination === 'gallery') {
        await saveToGallery(uri);
      } else {
        await shareSheet.shareFile({uri, mimeType: 'image/png'});
      }
    } catch {
      showSnackbar({message: t('cards.failed')});
    } finally {
      setJob(null);
    }
  }

  return {
    job,
    cardRef,
    isDenied,
    startExport,
    finishExport,
    dismissDenial: () => setIsDenied(false),
  };
}
