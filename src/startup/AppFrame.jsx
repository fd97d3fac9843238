import {StatusBar, StyleSheet} from 'react-native';
import DirectionView from '../components/DirectionView';
import {useTheme} from '../context/ThemeContext';

/** The root view, which sets the direction of the whole layout. */
function AppFrame({children}) {
  const {colors, isDark} = useTheme();

  return (
    <DirectionView style={[styles.frame, {backgroundColor: colors.background}]}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, overflow: 'hidden'},
});

export default AppFrame;
