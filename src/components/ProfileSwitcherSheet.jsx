import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import {useLanguage} from '../context/LanguageContext';
import {useProfile} from '../context/ProfileContext';
import {TOUCH_TARGET} from '../theme/metrics';
import IconTile from './IconTile';
import ListRow from './ListRow';
import OptionRow from './OptionRow';
import ProfileAvatar from './ProfileAvatar';
import Sheet from './Sheet';

function ProfileSwitcherSheet({onClose}) {
  const navigation = useNavigation();
  const {t} = useLanguage();
  const {profile: activeProfile, profiles, selectProfile} = useProfile();

  function switchProfile(profileId) {
    onClose();
    selectProfile(profileId);
  }

  function addProfile() {
    onClose();
    navigation.navigate('NewProfile');
  }

  return (
    <Sheet title={t('profiles.question')} onClose={onClose}>
      {profiles.map(profile => (
        <OptionRow
          key={profile.id}
          title={profile.name}
          leading={<ProfileAvatar profile={profile} size={TOUCH_TARGET} />}
          isSelected={profile.id === activeProfile.id}
          onPress={() => switchProfile(profile.id)}
        />
      ))}
      <ListRow
        title={t('profiles.add')}
        titleColor="accent"
        leading={<IconTile icon={Plus} />}
        onPress={addProfile}
      />
    </Sheet>
  );
}

export default ProfileSwitcherSheet;
