import Trash from 'lucide-react-native/icons/trash-2';
import {useState} from 'react';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import {useLanguage} from '../../context/LanguageContext';
import {useMutation} from '../../hooks/useMutation';
import {useQuery} from '../../hooks/useQuery';
import {
  deleteCustomPerfume,
  getPerfumeUsage,
} from '../../queries/customPerfumes';

/** Deletes a perfume of the user's own, after saying what refers to it. */
function DeletePerfumeButton({perfume, onDeleted}) {
  const {t} = useLanguage();
  const {data: usage} = useQuery(getPerfumeUsage, perfume.id);
  const deletion = useMutation(deleteCustomPerfume, {onSuccess: onDeleted});
  const [confirmationMessage, setConfirmationMessage] = useState(null);

  function requestConfirmation() {
    const consequences = Object.entries(usage)
      .filter(([, count]) => count > 0)
      .map(([countName, count]) =>
        t(`customPerfume.usage.${countName}`, {count}),
      );
    setConfirmationMessage(
      consequences.join('\n') || t('customPerfume.unused'),
    );
  }

  function deletePerfume() {
    setConfirmationMessage(null);
    deletion.mutate(perfume.id);
  }

  return (
    <>
      <Button
        variant="dangerOutline"
        icon={Trash}
        title={t('customPerfume.delete')}
        isDisabled={!usage}
        isBusy={deletion.isPending}
        onPress={requestConfirmation}
      />
      {confirmationMessage && (
        <ConfirmDialog
          title={t('customPerfume.deleteTitle', {name: perfume.nameEn})}
          message={confirmationMessage}
          confirmTitle={t('common.delete')}
          isDestructive
          onConfirm={deletePerfume}
          onCancel={() => setConfirmationMessage(null)}
        />
      )}
    </>
  );
}

export default DeletePerfumeButton;
