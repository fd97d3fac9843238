import {StyleSheet} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import DirectionView from './DirectionView';

function Screen({children}) {
  const {colors} = useTheme();

  return (
    <DirectionView
      style={[styles.screen, {backgroundColor: colors.background}]}>
      {children}
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
});

export default Screen;
