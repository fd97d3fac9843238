import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {memo, useMemo} from 'react';
import {useProfile} from '../context/ProfileContext';
import {useTheme} from '../context/ThemeContext';
import FocusedLanguage from './FocusedLanguage';
import {DIARY_ROUTES, LAUNCH_ROUTES} from './routes';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = {headerShown: false};
const NO_DOCUMENT_TITLE = {enabled: false};

function renderScreenLayout({route, children}) {
  // Each tab has its own FocusedLanguage.
  return route.name === 'Tabs' ? (
    children
  ) : (
    <FocusedLanguage>{children}</FocusedLanguage>
  );
}

function getInitialRouteName(profile, profiles) {
  if (profile) {
    return 'Tabs';
  }
  return profiles.length > 0 ? 'ProfilePicker' : 'NewProfile';
}

/** direction is that of the screen transitions and the back gesture. */
function RootStack({direction}) {
  const {profile, profiles} = useProfile();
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
    <NavigationContainer
      theme={navigationTheme}
      direction={direction}
      documentTitle={NO_DOCUMENT_TITLE}>
      <Stack.Navigator
        initialRouteName={getInitialRouteName(profile, profiles)}
        screenOptions={SCREEN_OPTIONS}
        screenLayout={renderScreenLayout}>
        {Object.entries(routes).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export default memo(RootStack);
