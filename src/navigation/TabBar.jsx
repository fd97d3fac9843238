import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Wallet from 'lucide-react-native/icons/wallet';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../components/AppText';
import BottleGlyph from '../components/BottleGlyph';
import DirectionView from '../components/DirectionView';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import {useLanguage} from '../context/LanguageContext';
import {useTheme} from '../context/ThemeContext';
import {spacing, TOUCH_TARGET} from '../theme/metrics';

const TAB_ICONS = {
  Home: House,
  Encyclopedia: BookOpen,
  Collection: BottleGlyph,
  Log: CalendarDays,
  Budget: Wallet,
  More: LayoutGrid,
};

const Tab = memo(({name, isSelected, navigate}) => {
  const {t} = useLanguage();
  const color = isSelected ? 'accent' : 'textSecondary';
  const title = t(`common.tabs.${name}`);

  return (
    <Touchable
      role="tab"
      label={title}
      aria-selected={isSelected}
      onPress={() => navigate(name)}
      style={styles.tab}>
      <Icon glyph={TAB_ICONS[name]} color={color} />
      <AppText
        variant="tab"
        weight={isSelected ? 'semibold' : 'regular'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}>
        {title}
      </AppText>
    </Touchable>
  );
});

/** Each tab is as wide as its label needs, because six equal tabs clip the longer labels. */
function TabBar({state, navigation, insets}) {
  const {colors} = useTheme();

  return (
    <DirectionView
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: colors.background,
          borderColor: colors.border,
        },
      ]}>
      {state.routes.map(({key, name}, index) => (
        <Tab
          key={key}
          name={name}
          isSelected={index === state.index}
          navigate={navigation.navigate}
        />
      ))}
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', paddingHorizontal: spacing.xs, borderTopWidth: 1},
  tab: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});

export default TabBar;
