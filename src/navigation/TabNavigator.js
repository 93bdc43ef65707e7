import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { isBorn } from '../../rules/children/index.js';
import { useChild } from '../context/ChildContext.js';
import AskScreen from '../screens/ask/AskScreen.js';
import DiscoverScreen from '../screens/discover/DiscoverScreen.js';
import FamilyScreen from '../screens/family/FamilyScreen.js';
import HistoryScreen from '../screens/history/HistoryScreen.js';
import PregnancyScreen from '../screens/pregnancy/PregnancyScreen.js';
import TodayScreen from '../screens/today/TodayScreen.js';
import { routeLayout } from './routeLayout.js';
import TabBar from './TabBar.js';

const Tabs = createBottomTabNavigator();

const SCREEN_OPTIONS = { headerShown: false };

const renderTabBar = (tabBarProps) => <TabBar {...tabBarProps} />;

const TabNavigator = () => {
  const child = useChild();

  return (
    <Tabs.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={routeLayout} tabBar={renderTabBar}>
      <Tabs.Screen name="Today" component={TodayScreen} />
      {child && !isBorn(child) ? (
        <Tabs.Screen name="Pregnancy" component={PregnancyScreen} />
      ) : (
        <Tabs.Screen name="History" component={HistoryScreen} />
      )}
      <Tabs.Screen name="Ask" component={AskScreen} />
      <Tabs.Screen name="Discover" component={DiscoverScreen} />
      <Tabs.Screen name="Family" component={FamilyScreen} />
    </Tabs.Navigator>
  );
};

export default TabNavigator;
