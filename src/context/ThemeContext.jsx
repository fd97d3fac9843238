import {createContext, useContext, useMemo} from 'react';
import {useColorScheme} from 'react-native';
import {createTheme, PROFILE_COLORS} from '../theme/colors';

const ThemeContext = createContext(null);

export function ThemeProvider({profileColor = PROFILE_COLORS.teal, children}) {
  const isDark = useColorScheme() === 'dark';
  const theme = useMemo(
    () => createTheme(profileColor, isDark),
    [profileColor, isDark],
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}
