import FirstChildScreen from '../../screens/children/FirstChildScreen.js';
import EmergencyScreen from '../../screens/emergency/EmergencyScreen.js';
import OwnNumberScreen from '../../screens/emergency/OwnNumberScreen.js';
import CodeScreen from '../../screens/start/CodeScreen.js';
import CreateHouseholdScreen from '../../screens/start/CreateHouseholdScreen.js';
import DownloadScreen from '../../screens/start/DownloadScreen.js';
import JoinHouseholdScreen from '../../screens/start/JoinHouseholdScreen.js';
import SetUpScreen from '../../screens/start/SetUpScreen.js';
import WelcomeScreen from '../../screens/start/WelcomeScreen.js';
import { privacyRoute, settingsRoutes } from './account.js';

const emergency = { name: 'Emergency', component: EmergencyScreen };

export const emergencyRoutes = [
  emergency,
  { name: 'OwnNumber', component: OwnNumberScreen, isSheet: true },
];

export const signInRoutes = [
  { name: 'Welcome', component: WelcomeScreen },
  { name: 'Code', component: CodeScreen },
  privacyRoute,
  emergency,
];

export const setUpRoutes = [
  { name: 'SetUp', component: SetUpScreen },
  { name: 'CreateHousehold', component: CreateHouseholdScreen },
  { name: 'JoinHousehold', component: JoinHouseholdScreen },
  ...settingsRoutes,
  emergency,
];

// A household's first route keeps one name, so that Emergency stays open while it changes beneath.
export const downloadRoutes = [{ name: 'Main', component: DownloadScreen }, ...emergencyRoutes];

export const firstChildRoutes = [{ name: 'Main', component: FirstChildScreen }, ...emergencyRoutes];
