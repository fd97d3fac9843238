import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Gradient from '../../components/Gradient';
import Header from '../../components/Header';
import {useTheme} from '../../context/ThemeContext';
import {spacing} from '../../theme/metrics';

const HEADER_HEIGHT = 60;
const SOLID_HEADER_OFFSET = 24;

/** A page whose header floats over a tinted hero, then turns solid and shows title once the page scrolls. */
function HeroScrollView({title, actions, tintColor, hero, children}) {
  const insets = useSafeAreaInsets();
  const {colors, getBackdropColor} = useTheme();
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <>
      <Header
        title={isScrolled ? title : undefined}
        actions={actions}
        style={[
          styles.header,
          isScrolled && {backgroundColor: colors.background},
        ]}
      />
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({nativeEvent}) =>
          setIsScrolled(nativeEvent.contentOffset.y > SOLID_HEADER_OFFSET)
        }
        contentContainerStyle={styles.content}>
        <View style={{paddingTop: insets.top + HEADER_HEIGHT}}>
          <Gradient
            startColor={getBackdropColor(tintColor, 24)}
            endColor={getBackdropColor(tintColor, 6)}
          />
          {hero}
        </View>
        {children}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  header: {position: 'absolute', top: 0, start: 0, end: 0, zIndex: 1},
  content: {gap: spacing.lg, paddingBottom: spacing.xl},
});

export default HeroScrollView;
