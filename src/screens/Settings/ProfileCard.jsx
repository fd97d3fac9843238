import Pencil from 'lucide-react-native/icons/pencil';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import ProfileAvatar from '../../components/ProfileAvatar';
import Row from '../../components/Row';
import {useLanguage} from '../../context/LanguageContext';
import {useProfile} from '../../context/ProfileContext';
import {useTheme} from '../../context/ThemeContext';

function ProfileCard({onPress}) {
  const {t} = useLanguage();
  const {colors} = useTheme();
  const {profile} = useProfile();

  return (
    <Card
      fill="accentSurface"
      label={`${t('settings.profile.edit')}: ${profile.name}`}
      onPress={onPress}>
      <Row gap="md">
        <ProfileAvatar
          profile={profile}
          size={64}
          fillColor={colors.background}
        />
        <Column isFlexible>
          <AppText variant="title" isVerbatim numberOfLines={2}>
            {profile.name}
          </AppText>
          <AppText variant="detail" color="textOnTint">
            {t('settings.profile.editHint')}
          </AppText>
        </Column>
        <Icon glyph={Pencil} size={20} color="accent" />
      </Row>
    </Card>
  );
}

export default ProfileCard;
