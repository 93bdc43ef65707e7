import AddChildScreen from '../../screens/children/AddChildScreen.js';
import ChildrenScreen from '../../screens/children/ChildrenScreen.js';
import EditChildScreen from '../../screens/children/EditChildScreen.js';
import HelpScreen from '../../screens/emergency/HelpScreen.js';
import RefusedScreen from '../../screens/history/RefusedScreen.js';
import LogScreen from '../../screens/log/LogScreen.js';
import MoreEntriesScreen from '../../screens/log/MoreEntriesScreen.js';
import ForecastScreen from '../../screens/today/ForecastScreen.js';

export const everydayRoutes = [
  { name: 'Log', component: LogScreen, isSheet: true },
  { name: 'MoreEntries', component: MoreEntriesScreen, isSheet: true },
  { name: 'Forecast', component: ForecastScreen, isSheet: true },
  { name: 'Help', component: HelpScreen, isSheet: true },
  { name: 'Children', component: ChildrenScreen, isSheet: true },
  { name: 'AddChild', component: AddChildScreen },
  { name: 'EditChild', component: EditChildScreen },
  { name: 'Refused', component: RefusedScreen },
];
