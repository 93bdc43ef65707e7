export const insightsRoutes = [
  { name: 'Patterns', load: () => require('../../screens/insights/PatternsScreen.js') },
  { name: 'Report', load: () => require('../../screens/insights/ReportScreen.js') },
];
