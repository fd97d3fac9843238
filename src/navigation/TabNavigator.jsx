import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useIsFocused} from '@react-navigation/native';
import {memo} from 'react';
import {useKeyboardState} from 'react-native-keyboard-controller';
import BudgetScreen from '../screens/Budget/BudgetScreen';
import CollectionScreen from '../screens/Collection/CollectionScreen';
import EncyclopediaScreen from '../screens/Encyclopedia/EncyclopediaScreen';
import HomeScreen from '../screens/Home/HomeScreen';
import MoreScreen from '../screens/More/MoreScreen';
import WearLogScreen from '../screens/WearLog/WearLogScreen';
import FocusedLanguage from './FocusedLanguage';
import PreloadedTab, {PreloadContext} from './PreloadedTab';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

const TAB_ROUTES = {
  Home: HomeScreen,
  Encyclopedia: EncyclopediaScreen,
  Collection: CollectionScreen,
  Log: WearLogScreen,
  Budget: BudgetScreen,
  More: MoreScreen,
};
const TAB_NAMES = Object.keys(TAB_ROUTES);
const SCREEN_OPTIONS = {headerShown: false, lazy: false};
// The tabs mount one by one, which leaves the JavaScript thread free for input in between.
const PRELOAD_INTERVAL = 500;

const renderTabBar = tabBarProps => <TabBar {...tabBarProps} />;

const renderScreenLayout = ({route, children}) => (
  <PreloadedTab delay={TAB_NAMES.indexOf(route.name) * PRELOAD_INTERVAL}>
    <FocusedLanguage>{children}</FocusedLanguage>
  </PreloadedTab>
);

// Memoized, because a change of focus would otherwise re-render the frame of every tab.
const Tabs = memo(() => (
  <Tab.Navigator
    screenOptions={SCREEN_OPTIONS}
    screenLayout={renderScreenLayout}
    tabBar={renderTabBar}>
    {Object.entries(TAB_ROUTES).map(([name, component]) => (
      <Tab.Screen key={name} name={name} component={component} />
    ))}
  </Tab.Navigator>
));

function TabNavigator() {
  const areTabsVisible = useIsFocused();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);

  // A preload would slow down typing, and the screen that covers the tabs.
  return (
    <PreloadContext value={areTabsVisible && !isKeyboardVisible}>
      <Tabs />
    </PreloadContext>
  );
}

export default TabNavigator;
