export const medicineRoutes = [
  { name: 'Medicine', load: () => require('../../screens/medicines/MedicineDosesScreen.js') },
  {
    name: 'MedicineForm',
    load: () => require('../../screens/medicines/MedicineFormScreen.js'),
    isSheet: true,
  },
  { name: 'Dose', load: () => require('../../screens/medicines/DoseScreen.js'), isSheet: true },
];
