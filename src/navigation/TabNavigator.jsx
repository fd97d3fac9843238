import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import BudgetScreen from '../screens/Budget/BudgetScreen';
import CollectionScreen from '../screens/Collection/CollectionScreen';
import EncyclopediaScreen from '../screens/Encyclopedia/EncyclopediaScreen';
import HomeScreen from '../screens/Home/HomeScreen';
import MoreScreen from '../screens/More/MoreScreen';
import WearLogScreen from '../screens/WearLog/WearLogScreen';
import FocusedLanguage from './FocusedLanguage';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

const SCREEN_OPTIONS = {headerShown: false};

const renderTabBar = tabBarProps => <TabBar {...tabBarProps} />;

const renderScreenLayout = ({children}) => (
  <FocusedLanguage>{children}</FocusedLanguage>
);

function TabNavigator() {
  return (
    <Tab.Navigator
      screenOptions={SCREEN_OPTIONS}
      screenLayout={renderScreenLayout}
      tabBar={renderTabBar}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Encyclopedia" component={EncyclopediaScreen} />
      <Tab.Screen name="Collection" component={CollectionScreen} />
      <Tab.Screen name="Log" component={WearLogScreen} />
      <Tab.Screen name="Budget" component={BudgetScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}

export default TabNavigator;
