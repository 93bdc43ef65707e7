import DocumentFormScreen from '../../screens/documents/DocumentFormScreen.js';
import DocumentScreen from '../../screens/documents/DocumentScreen.js';
import DoseScreen from '../../screens/medicines/DoseScreen.js';
import MedicineFormScreen from '../../screens/medicines/MedicineFormScreen.js';
import MedicineScreen from '../../screens/medicines/MedicineScreen.js';

export const careRoutes = [
  { name: 'Medicine', component: MedicineScreen },
  { name: 'MedicineForm', component: MedicineFormScreen, isSheet: true },
  { name: 'Dose', component: DoseScreen, isSheet: true },
  { name: 'Document', component: DocumentScreen },
  { name: 'DocumentForm', component: DocumentFormScreen, isSheet: true },
];
