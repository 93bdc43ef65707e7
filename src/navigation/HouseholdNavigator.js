import Keepers from '../components/keepers/Keepers.js';
import { usePreference } from '../context/PreferencesContext.js';
import { useAccount, useSyncState } from '../context/SessionContext.js';
import { useObservable } from '../context/useObservable.js';
import { useStore, useStoreValue } from '../context/useRecords.js';
import { mainRoutes } from './routes/index.js';
import { downloadRoutes, firstChildRoutes } from './routes/start.js';
import RouteStack from './RouteStack.js';

// Deleted children count: nobody is asked for a new baby after removing one.
const hasEverHadChild = (store) => store.list({ kind: 'child', withDeleted: true }).length > 0;

const useRoutes = () => {
  const { user, household } = useAccount();
  const hasCaughtUp = useSyncState('hasCaughtUp');
  const { wasDamaged } = useObservable(useStore().health);
  // Damage may have taken the children, and the server brings them back.
  const hasHadChild = useStoreValue(hasEverHadChild) || wasDamaged;
  const [skippedIn] = usePreference('firstChildSkippedIn');

  if (!hasCaughtUp) return downloadRoutes;
  const needsFirstChild = user.role === 'owner' && !hasHadChild && skippedIn !== household.id;
  return needsFirstChild ? firstChildRoutes : mainRoutes;
};

const HouseholdNavigator = () => {
  const routes = useRoutes();

  return (
    <>
      <RouteStack routes={routes} />
      {routes === mainRoutes && <Keepers />}
    </>
  );
};

export default HouseholdNavigator;
