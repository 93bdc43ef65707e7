export const privacyRoute = {
  name: 'Privacy',
  load: () => require('../../screens/account/PrivacyScreen.js'),
};

/** These need no household. */
export const settingsRoutes = [
  { name: 'Settings', load: () => require('../../screens/account/SettingsScreen.js') },
  {
    name: 'YourName',
    load: () => require('../../screens/account/YourNameScreen.js'),
    isSheet: true,
  },
  { name: 'Parting', load: () => require('../../screens/account/PartingScreen.js'), isSheet: true },
  { name: 'About', load: () => require('../../screens/account/AboutScreen.js') },
  privacyRoute,
];

export const accountRoutes = [
  ...settingsRoutes,
  { name: 'Household', load: () => require('../../screens/account/HouseholdScreen.js') },
  { name: 'Member', load: () => require('../../screens/account/MemberScreen.js'), isSheet: true },
];
