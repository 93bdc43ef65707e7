import GuideScreen from '../../screens/guides/GuideScreen.js';
import GuidesScreen from '../../screens/guides/GuidesScreen.js';
import PaywallScreen from '../../screens/paywall/PaywallScreen.js';

export const askRoutes = [
  { name: 'Guides', component: GuidesScreen },
  { name: 'Guide', component: GuideScreen },
  { name: 'Paywall', component: PaywallScreen },
];
