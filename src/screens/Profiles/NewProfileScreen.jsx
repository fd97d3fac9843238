import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {v4 as createId} from 'uuid';
import Column from '../../components/Column';
import FormScreen from '../../components/FormScreen';
import TextButton from '../../components/TextButton';
import {useLanguage} from '../../context/LanguageContext';
import {useProfile} from '../../context/ProfileContext';
import {useServices} from '../../context/ServicesContext';
import {ThemeProvider} from '../../context/ThemeContext';
import {getDefaultCurrency} from '../../domain/currencies';
import {PROFILE_EMOJIS, validateProfile} from '../../domain/profile';
import {useForm} from '../../hooks/useForm';
import {createProfile} from '../../queries/profiles';
import {PROFILE_COLORS} from '../../theme/colors';
import {spacing} from '../../theme/metrics';
import PrivacyNote from './PrivacyNote';
import ProfileFields from './ProfileFields';
import WelcomeBanner from './WelcomeBanner';

/** Prefers an option that no profile has taken, so that profiles look different. */
function findUnusedOption(options, usedOptions) {
  return options.find(option => !usedOptions.includes(option)) ?? options[0];
}

function NewProfileScreen({navigation}) {
  const {t} = useLanguage();
  const {getDeviceLocale} = useServices();
  const {profiles, selectProfile} = useProfile();
  const [isFirstProfile] = useState(profiles.length === 0);
  const form = useForm({
    initialValues: () => ({
      id: createId(),
      name: '',
      color: findUnusedOption(
        Object.values(PROFILE_COLORS),
        profiles.map(({color}) => color),
      ),
      emoji: findUnusedOption(
        PROFILE_EMOJIS,
        profiles.map(({emoji}) => emoji),
      ),
      currency: profiles[0]?.currency ?? getDefaultCurrency(getDeviceLocale()),
    }),
    validate: validateProfile,
    saveFunction: (database, _activeProfileId, values, timestamp) =>
      createProfile(database, values.id, values, timestamp),
  });

  return (
    <ThemeProvider profileColor={form.values.color}>
      <FormScreen
        form={form}
        title={isFirstProfile ? undefined : t('profiles.add')}
        submitTitle={t('profiles.create')}
        hasBackButton={!isFirstProfile}
        onFinished={() => selectProfile(form.values.id)}>
        {isFirstProfile && (
          <Column>
            <WelcomeBanner height={148} subtitle={t('profiles.welcome')} />
            <TextButton
              icon={ArchiveRestore}
              title={t('profiles.restore')}
              onPress={() => navigation.navigate('Restore')}
              style={styles.restore}
            />
          </Column>
        )}
        <ProfileFields form={form} />
        <PrivacyNote />
      </FormScreen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  restore: {alignSelf: 'center', marginBottom: -spacing.lg},
});

export default NewProfileScreen;
