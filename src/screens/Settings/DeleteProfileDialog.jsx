import ConfirmDialog from '../../components/ConfirmDialog';
import {useLanguage} from '../../context/LanguageContext';
import {useProfile} from '../../context/ProfileContext';
import {useSnackbar} from '../../context/SnackbarContext';
import {useMutation} from '../../hooks/useMutation';
import {useSaveSetting} from '../../hooks/useSaveSetting';
import {deleteProfile} from '../../queries/profiles';

/** Deletes the active profile after confirmation. */
function DeleteProfileDialog({onCancel}) {
  const {t} = useLanguage();
  const {profile, profiles, selectProfile} = useProfile();
  const saveSetting = useSaveSetting();
  const showSnackbar = useSnackbar();
  const {mutate, isPending} = useMutation(deleteProfile, {
    onSuccess() {
      selectProfile(null);
      showSnackbar({message: t('settings.profile.deleted')});
      saveSetting('lastProfileId', null);
    },
  });

  return (
    <ConfirmDialog
      title={t('settings.profile.deleteTitle', {name: profile.name})}
      message={t(
        profiles.length > 1
          ? 'settings.profile.deleteMessage'
          : 'settings.profile.deleteLastMessage',
      )}
      confirmTitle={t('settings.profile.deleteConfirm')}
      isDestructive
      isBusy={isPending}
      onConfirm={mutate}
      onCancel={onCancel}
    />
  );
}

export default DeleteProfileDialog;
