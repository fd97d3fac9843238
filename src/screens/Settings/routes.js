import BackupScreen from './BackupScreen';
import DeleteAllConfirmationScreen from './DeleteAllConfirmationScreen';
import DeleteAllScreen from './DeleteAllScreen';
import EditProfileScreen from './EditProfileScreen';
import SettingsScreen from './SettingsScreen';

export const SETTINGS_ROUTES = {
  Settings: SettingsScreen,
  EditProfile: EditProfileScreen,
  Backup: BackupScreen,
  DeleteAll: DeleteAllScreen,
  DeleteAllConfirmation: DeleteAllConfirmationScreen,
};
