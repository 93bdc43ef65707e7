import ExportScreen from '../../screens/transfer/ExportScreen.js';
import ImportChildScreen from '../../screens/transfer/ImportChildScreen.js';
import ImportScreen from '../../screens/transfer/ImportScreen.js';

export const transferRoutes = [
  { name: 'Import', component: ImportScreen },
  { name: 'ImportChild', component: ImportChildScreen },
  { name: 'Export', component: ExportScreen, isSheet: true },
];
