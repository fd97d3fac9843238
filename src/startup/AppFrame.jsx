import {StatusBar, StyleSheet, View} from 'react-native';
import {useLanguage} from '../context/LanguageContext';
import {useTheme} from '../context/ThemeContext';

/** The root view. Each screen and overlay sets its direction again, so that a hidden one can change later. */
function AppFrame({children}) {
  const {colors, isDark} = useTheme();
  const {direction} = useLanguage();

  return (
    <View
      style={[styles.frame, {direction, backgroundColor: colors.background}]}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, overflow: 'hidden'},
});

export default AppFrame;
