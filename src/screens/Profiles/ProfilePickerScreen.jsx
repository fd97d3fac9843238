import Plus from 'lucide-react-native/icons/plus';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Header from '../../components/Header';
import Icon from '../../components/Icon';
import ProfileAvatar from '../../components/ProfileAvatar';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Touchable from '../../components/Touchable';
import {useLanguage} from '../../context/LanguageContext';
import {useProfile} from '../../context/ProfileContext';
import {useSettings} from '../../context/SettingsContext';
import {useTheme} from '../../context/ThemeContext';
import {getProfileColors} from '../../theme/colors';
import {radii, spacing} from '../../theme/metrics';
import PrivacyNote from './PrivacyNote';
import WelcomeBanner from './WelcomeBanner';

function ProfilePickerScreen({navigation}) {
  const {t} = useLanguage();
  const {colors, isDark} = useTheme();
  const {profiles, selectProfile} = useProfile();
  const {lastProfileId} = useSettings();

  return (
    <Screen>
      <Header hasBackButton={false} />
      <ScrollContent gap="xl" isInset>
        <WelcomeBanner height={208} subtitle={t('profiles.question')} />
        <Row isWrapped gap="md" align="stretch">
          {profiles.map(profile => (
            <Touchable
              key={profile.id}
              label={profile.name}
              onPress={() => selectProfile(profile.id)}
              style={[
                styles.tile,
                {
                  backgroundColor: getProfileColors(profile.color, isDark)
                    .accentSurface,
                },
              ]}>
              <ProfileAvatar
                profile={profile}
                size={64}
                fillColor={colors.background}
              />
              <AppText
                variant="subtitle"
                isCentered
                isVerbatim
                numberOfLines={2}>
                {profile.name}
              </AppText>
              {profiles.length > 1 && profile.id === lastProfileId && (
                <AppText variant="caption" color="textSecondary">
                  {t('profiles.lastUsed')}
                </AppText>
              )}
            </Touchable>
          ))}
          <Touchable
            onPress={() => navigation.navigate('NewProfile')}
            style={[styles.tile, styles.addTile, {borderColor: colors.border}]}>
            <Icon glyph={Plus} size={26} color="accent" />
            <AppText
              variant="label"
              weight="semibold"
              color="accent"
              isCentered>
              {t('profiles.add')}
            </AppText>
          </Touchable>
        </Row>
        <PrivacyNote />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexBasis: '45%',
    flexGrow: 1,
    minHeight: 132,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.card,
  },
  addTile: {borderWidth: 1, borderStyle: 'dashed'},
});

export default ProfilePickerScreen;
