import HelpScreen from '../../screens/emergency/HelpScreen.js';
import LogScreen from '../../screens/log/LogScreen.js';
import MoreEntriesScreen from '../../screens/log/MoreEntriesScreen.js';

export const everydayRoutes = [
  { name: 'Log', component: LogScreen, isSheet: true },
  { name: 'MoreEntries', component: MoreEntriesScreen, isSheet: true },
  { name: 'Forecast', load: () => require('../../screens/today/ForecastScreen.js'), isSheet: true },
  { name: 'Help', component: HelpScreen, isSheet: true },
  {
    name: 'Children',
    load: () => require('../../screens/children/ChildrenScreen.js'),
    isSheet: true,
  },
  { name: 'AddChild', load: () => require('../../screens/children/AddChildScreen.js') },
  { name: 'EditChild', load: () => require('../../screens/children/EditChildScreen.js') },
  { name: 'Refused', load: () => require('../../screens/history/RefusedScreen.js') },
];
