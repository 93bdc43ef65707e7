import EmergencyScreen from '../../screens/emergency/EmergencyScreen.js';
import { privacyRoute, settingsRoutes } from './account.js';

const emergency = { name: 'Emergency', component: EmergencyScreen };

export const emergencyRoutes = [
  emergency,
  {
    name: 'OwnNumber',
    load: () => require('../../screens/emergency/OwnNumberScreen.js'),
    isSheet: true,
  },
];

export const signInRoutes = [
  { name: 'Welcome', load: () => require('../../screens/start/WelcomeScreen.js') },
  { name: 'Code', load: () => require('../../screens/start/CodeScreen.js') },
  privacyRoute,
  emergency,
];

export const setUpRoutes = [
  { name: 'SetUp', load: () => require('../../screens/start/SetUpScreen.js') },
  { name: 'CreateHousehold', load: () => require('../../screens/start/CreateHouseholdScreen.js') },
  { name: 'JoinHousehold', load: () => require('../../screens/start/JoinHouseholdScreen.js') },
  ...settingsRoutes,
  emergency,
];

// A household's first route keeps one name, so that Emergency stays open while it changes beneath.
export const downloadRoutes = [
  { name: 'Main', load: () => require('../../screens/start/DownloadScreen.js') },
  ...emergencyRoutes,
];

export const firstChildRoutes = [
  { name: 'Main', load: () => require('../../screens/children/FirstChildScreen.js') },
  ...emergencyRoutes,
];
