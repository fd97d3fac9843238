import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo} from 'react';
import OverlayHost from '../components/OverlayHost';
import SnackbarHost from '../components/SnackbarHost';
import {useLanguage} from '../context/LanguageContext';
import {useProfile} from '../context/ProfileContext';
import {useTheme} from '../context/ThemeContext';
import MedalCelebration from '../screens/Medals/MedalCelebration';
import MeditationMonitor from '../screens/Wellbeing/MeditationMonitor';
import {DIARY_ROUTES, LAUNCH_ROUTES} from './routes';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = {headerShown: false};
const NO_DOCUMENT_TITLE = {enabled: false};

function getInitialRouteName(profile, profiles) {
  if (profile) {
    return 'Tabs';
  }
  return profiles.length > 0 ? 'ProfilePicker' : 'NewProfile';
}

function RootNavigator() {
  const {profile, profiles} = useProfile();
  const {direction} = useLanguage();
  const {colors, isDark} = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {...DefaultTheme.colors, background: colors.background},
    }),
    [colors, isDark],
  );
  const routes = profile ? DIARY_ROUTES : LAUNCH_ROUTES;

  return (
    <>
      {/* The key discards every screen of the previous profile. */}
      <OverlayHost key={profile?.id}>
        <NavigationContainer
          theme={navigationTheme}
          direction={direction}
          documentTitle={NO_DOCUMENT_TITLE}>
          <Stack.Navigator
            initialRouteName={getInitialRouteName(profile, profiles)}
            screenOptions={SCREEN_OPTIONS}>
            {Object.entries(routes).map(([name, component]) => (
              <Stack.Screen key={name} name={name} component={component} />
            ))}
          </Stack.Navigator>
        </NavigationContainer>
        {profile && <MedalCelebration />}
        {profile && <MeditationMonitor />}
      </OverlayHost>
      <SnackbarHost />
    </>
  );
}

export default RootNavigator;
