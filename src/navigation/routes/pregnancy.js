export const pregnancyRoutes = [
  {
    name: 'PregnancyTodo',
    load: () => require('../../screens/pregnancy/TodoScreen.js'),
    isSheet: true,
  },
  { name: 'Contractions', load: () => require('../../screens/pregnancy/ContractionsScreen.js') },
  {
    name: 'EditContraction',
    load: () => require('../../screens/pregnancy/EditContractionScreen.js'),
    isSheet: true,
  },
  { name: 'Kicks', load: () => require('../../screens/pregnancy/KicksScreen.js') },
  {
    name: 'MaternityRecord',
    load: () => require('../../screens/pregnancy/MaternityRecordScreen.js'),
  },
  {
    name: 'MaternityContact',
    load: () => require('../../screens/pregnancy/MaternityContactScreen.js'),
    isSheet: true,
  },
  {
    name: 'MaternityFields',
    load: () => require('../../screens/pregnancy/MaternityFieldsScreen.js'),
  },
  {
    name: 'MaternityVisit',
    load: () => require('../../screens/pregnancy/MaternityVisitScreen.js'),
  },
  { name: 'BabyIsHere', load: () => require('../../screens/pregnancy/BabyIsHereScreen.js') },
  {
    name: 'PregnancyRecords',
    load: () => require('../../screens/pregnancy/PregnancyRecordsScreen.js'),
  },
  { name: 'ArchiveChild', load: () => require('../../screens/pregnancy/ArchiveChildScreen.js') },
  {
    name: 'ArchivedChildren',
    load: () => require('../../screens/pregnancy/ArchivedChildrenScreen.js'),
  },
];
