export const discoverRoutes = [
  { name: 'Leaps', load: () => require('../../screens/discover/LeapsScreen.js') },
  { name: 'Leap', load: () => require('../../screens/discover/LeapScreen.js') },
  { name: 'Journey', load: () => require('../../screens/discover/JourneyScreen.js') },
  { name: 'Chapter', load: () => require('../../screens/discover/ChapterScreen.js') },
  { name: 'Milestones', load: () => require('../../screens/discover/MilestonesScreen.js') },
  {
    name: 'Milestone',
    load: () => require('../../screens/discover/MilestoneScreen.js'),
    isSheet: true,
  },
  { name: 'Play', load: () => require('../../screens/discover/PlayScreen.js'), isSheet: true },
];
