import { useServices } from '../../context/ServicesContext.js';
import AppLock from './AppLock.js';
import ErrorBoundary from './ErrorBoundary.js';

/** What can stand in front of the app: its lock, and the way back from a crash. */
const AppGuard = ({ children }) => {
  const { crashReports } = useServices();

  return (
    <AppLock>
      <ErrorBoundary onError={(error) => crashReports?.report(error)}>{children}</ErrorBoundary>
    </AppLock>
  );
};

export default AppGuard;
