export const transferRoutes = [
  { name: 'Import', load: () => require('../../screens/transfer/ImportScreen.js') },
  { name: 'ImportChild', load: () => require('../../screens/transfer/ImportChildScreen.js') },
  { name: 'Export', load: () => require('../../screens/transfer/ExportScreen.js'), isSheet: true },
];
