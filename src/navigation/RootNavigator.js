import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';

import AppGuard from '../components/frame/AppGuard.js';
import { AccountContext, SessionContext } from '../context/SessionContext.js';
import { useObservable } from '../context/useObservable.js';
import { WorkspaceProvider } from '../context/WorkspaceProvider.js';
import HouseholdNavigator from './HouseholdNavigator.js';
import { setUpRoutes, signInRoutes } from './routes/start.js';
import RouteStack from './RouteStack.js';

const FIXED_TITLE = { enabled: false };

const useNavigationTheme = () => {
  const { dark, colors } = useTheme();

  return useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return {
      ...base,
      colors: { ...base.colors, background: colors.background, card: colors.surface },
    };
  }, [dark, colors]);
};

const RootNavigator = ({ session }) => {
  const { account, workspace } = useObservable(session.state);
  const theme = useNavigationTheme();
  // No screen of one user or household may live on into the next.
  const owner = `${account?.user.id}/${account?.household?.id}`;

  return (
    <SessionContext value={session}>
      <AccountContext value={account}>
        <NavigationContainer key={owner} theme={theme} documentTitle={FIXED_TITLE}>
          {workspace ? (
            <WorkspaceProvider workspace={workspace}>
              <AppGuard>
                <HouseholdNavigator />
              </AppGuard>
            </WorkspaceProvider>
          ) : (
            <AppGuard>
              <RouteStack routes={account ? setUpRoutes : signInRoutes} />
            </AppGuard>
          )}
        </NavigationContainer>
      </AccountContext>
    </SessionContext>
  );
};

export default RootNavigator;
