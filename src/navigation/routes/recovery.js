export const recoveryRoutes = [
  { name: 'ForYou', load: () => require('../../screens/recovery/ForYouScreen.js') },
  {
    name: 'MoodEntry',
    load: () => require('../../screens/recovery/MoodEntryScreen.js'),
    isSheet: true,
  },
  {
    name: 'BodyNote',
    load: () => require('../../screens/recovery/BodyNoteScreen.js'),
    isSheet: true,
  },
  { name: 'Exercise', load: () => require('../../screens/recovery/ExerciseScreen.js') },
  {
    name: 'RecoveryDate',
    load: () => require('../../screens/recovery/RecoveryDateScreen.js'),
    isSheet: true,
  },
  { name: 'HelpSigns', load: () => require('../../screens/recovery/HelpSignsScreen.js') },
];
