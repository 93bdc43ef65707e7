import PatternsScreen from '../../screens/insights/PatternsScreen.js';
import ReportScreen from '../../screens/insights/ReportScreen.js';

export const insightsRoutes = [
  { name: 'Patterns', component: PatternsScreen },
  { name: 'Report', component: ReportScreen },
];
