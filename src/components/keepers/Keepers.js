import DocumentKeeper from './DocumentKeeper.js';
import GlanceKeeper from './GlanceKeeper.js';
import HealthStoreKeeper from './HealthStoreKeeper.js';
import ReminderKeeper from './ReminderKeeper.js';

/** They draw nothing. Each keeps something outside the app in step with the household's records. */
const Keepers = () => (
  <>
    <ReminderKeeper />
    <DocumentKeeper />
    <GlanceKeeper />
    <HealthStoreKeeper />
  </>
);

export default Keepers;
