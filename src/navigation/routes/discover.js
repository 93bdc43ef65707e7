import ChapterScreen from '../../screens/discover/ChapterScreen.js';
import JourneyScreen from '../../screens/discover/JourneyScreen.js';
import LeapScreen from '../../screens/discover/LeapScreen.js';
import LeapsScreen from '../../screens/discover/LeapsScreen.js';
import MilestoneScreen from '../../screens/discover/MilestoneScreen.js';
import MilestonesScreen from '../../screens/discover/MilestonesScreen.js';
import PlayScreen from '../../screens/discover/PlayScreen.js';

export const discoverRoutes = [
  { name: 'Leaps', component: LeapsScreen },
  { name: 'Leap', component: LeapScreen },
  { name: 'Journey', component: JourneyScreen },
  { name: 'Chapter', component: ChapterScreen },
  { name: 'Milestones', component: MilestonesScreen },
  { name: 'Milestone', component: MilestoneScreen, isSheet: true },
  { name: 'Play', component: PlayScreen, isSheet: true },
];
