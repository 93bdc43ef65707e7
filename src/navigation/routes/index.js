import TabNavigator from '../TabNavigator.js';
import { accountRoutes } from './account.js';
import { askRoutes } from './ask.js';
import { careRoutes } from './care.js';
import { discoverRoutes } from './discover.js';
import { everydayRoutes } from './everyday.js';
import { healthRoutes } from './health.js';
import { insightsRoutes } from './insights.js';
import { pregnancyRoutes } from './pregnancy.js';
import { emergencyRoutes } from './start.js';
import { transferRoutes } from './transfer.js';

export const mainRoutes = [
  { name: 'Main', component: TabNavigator },
  ...emergencyRoutes,
  ...everydayRoutes,
  ...accountRoutes,
  ...askRoutes,
  ...careRoutes,
  ...discoverRoutes,
  ...healthRoutes,
  ...insightsRoutes,
  ...pregnancyRoutes,
  ...transferRoutes,
];
