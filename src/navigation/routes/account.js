import AboutScreen from '../../screens/account/AboutScreen.js';
import HouseholdScreen from '../../screens/account/HouseholdScreen.js';
import MemberScreen from '../../screens/account/MemberScreen.js';
import PartingScreen from '../../screens/account/PartingScreen.js';
import PrivacyScreen from '../../screens/account/PrivacyScreen.js';
import SettingsScreen from '../../screens/account/SettingsScreen.js';
import YourNameScreen from '../../screens/account/YourNameScreen.js';

export const privacyRoute = { name: 'Privacy', component: PrivacyScreen };

/** These need no household. */
export const settingsRoutes = [
  { name: 'Settings', component: SettingsScreen },
  { name: 'YourName', component: YourNameScreen, isSheet: true },
  { name: 'Parting', component: PartingScreen, isSheet: true },
  { name: 'About', component: AboutScreen },
  privacyRoute,
];

export const accountRoutes = [
  ...settingsRoutes,
  { name: 'Household', component: HouseholdScreen },
  { name: 'Member', component: MemberScreen, isSheet: true },
];
