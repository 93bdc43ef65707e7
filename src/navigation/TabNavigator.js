import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { isBorn } from '../../rules/children/index.js';
import { useChild } from '../context/ChildContext.js';
import HistoryScreen from '../screens/history/HistoryScreen.js';
import TodayScreen from '../screens/today/TodayScreen.js';
import { routeLayout } from './routeLayout.js';
import TabBar from './TabBar.js';

const Tabs = createBottomTabNavigator();

const SCREEN_OPTIONS = { headerShown: false };

const loadPregnancy = () => require('../screens/pregnancy/PregnancyScreen.js').default;
const loadAsk = () => require('../screens/ask/AskScreen.js').default;
const loadDiscover = () => require('../screens/discover/DiscoverScreen.js').default;
const loadFamily = () => require('../screens/family/FamilyScreen.js').default;

const renderTabBar = (tabBarProps) => <TabBar {...tabBarProps} />;

const TabNavigator = () => {
  const child = useChild();

  return (
    <Tabs.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={routeLayout} tabBar={renderTabBar}>
      <Tabs.Screen name="Today" component={TodayScreen} />
      {child && !isBorn(child) ? (
        <Tabs.Screen name="Pregnancy" getComponent={loadPregnancy} />
      ) : (
        <Tabs.Screen name="History" component={HistoryScreen} />
      )}
      <Tabs.Screen name="Ask" getComponent={loadAsk} />
      <Tabs.Screen name="Discover" getComponent={loadDiscover} />
      <Tabs.Screen name="Family" getComponent={loadFamily} />
    </Tabs.Navigator>
  );
};

export default TabNavigator;
