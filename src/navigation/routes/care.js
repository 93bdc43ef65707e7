export const careRoutes = [
  { name: 'Medicine', load: () => require('../../screens/medicines/MedicineScreen.js') },
  {
    name: 'MedicineForm',
    load: () => require('../../screens/medicines/MedicineFormScreen.js'),
    isSheet: true,
  },
  { name: 'Dose', load: () => require('../../screens/medicines/DoseScreen.js'), isSheet: true },
  { name: 'Document', load: () => require('../../screens/documents/DocumentScreen.js') },
  {
    name: 'DocumentForm',
    load: () => require('../../screens/documents/DocumentFormScreen.js'),
    isSheet: true,
  },
];
