import LeapCard from './LeapCard.js';
import PlayCard from './PlayCard.js';

/** What Discover adds to Today. */
const DiscoverCards = ({ child }) => (
  <>
    <LeapCard child={child} />
    <PlayCard child={child} />
  </>
);

export default DiscoverCards;
