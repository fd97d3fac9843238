import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useIsFocused} from '@react-navigation/native';
import BudgetScreen from '../screens/Budget/BudgetScreen';
import CollectionScreen from '../screens/Collection/CollectionScreen';
import EncyclopediaScreen from '../screens/Encyclopedia/EncyclopediaScreen';
import HomeScreen from '../screens/Home/HomeScreen';
import MoreScreen from '../screens/More/MoreScreen';
import WearLogScreen from '../screens/WearLog/WearLogScreen';
import FocusedLanguage from './FocusedLanguage';
import PreloadedTab from './PreloadedTab';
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

function TabNavigator() {
  const isFocused = useIsFocused();

  const renderScreenLayout = ({route, children}) => (
    <PreloadedTab
      delay={TAB_NAMES.indexOf(route.name) * PRELOAD_INTERVAL}
      areTabsVisible={isFocused}>
      <FocusedLanguage>{children}</FocusedLanguage>
    </PreloadedTab>
  );

  return (
    <Tab.Navigator
      screenOptions={SCREEN_OPTIONS}
      screenLayout={renderScreenLayout}
      tabBar={renderTabBar}>
      {Object.entries(TAB_ROUTES).map(([name, component]) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}

export default TabNavigator;
