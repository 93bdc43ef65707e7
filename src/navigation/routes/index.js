import TabNavigator from '../TabNavigator.js';
import { accountRoutes } from './account.js';
import { askRoutes } from './ask.js';
import { discoverRoutes } from './discover.js';
import { documentRoutes } from './documents.js';
import { everydayRoutes } from './everyday.js';
import { healthRoutes } from './health.js';
import { insightsRoutes } from './insights.js';
import { medicineRoutes } from './medicines.js';
import { pregnancyRoutes } from './pregnancy.js';
import { recoveryRoutes } from './recovery.js';
import { emergencyRoutes } from './start.js';
import { transferRoutes } from './transfer.js';

export const mainRoutes = [
  { name: 'Main', component: TabNavigator },
  ...emergencyRoutes,
  ...everydayRoutes,
  ...accountRoutes,
  ...askRoutes,
  ...discoverRoutes,
  ...documentRoutes,
  ...healthRoutes,
  ...insightsRoutes,
  ...medicineRoutes,
  ...pregnancyRoutes,
  ...recoveryRoutes,
  ...transferRoutes,
];
