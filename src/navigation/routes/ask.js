export const askRoutes = [
  { name: 'Guides', load: () => require('../../screens/guides/GuidesScreen.js') },
  { name: 'Guide', load: () => require('../../screens/guides/GuideScreen.js') },
  { name: 'Paywall', load: () => require('../../screens/paywall/PaywallScreen.js') },
];
