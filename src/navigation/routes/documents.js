export const documentRoutes = [
  { name: 'Document', load: () => require('../../screens/documents/DocumentScreen.js') },
  {
    name: 'DocumentForm',
    load: () => require('../../screens/documents/DocumentFormScreen.js'),
    isSheet: true,
  },
];
