import './src/locales/index.js';

import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import AppProviders from './src/components/frame/AppProviders.js';
import Interruption from './src/components/frame/Interruption.js';
import { loadIconFonts } from './src/components/Icon.js';
import RootNavigator from './src/navigation/RootNavigator.js';
import { startApp } from './src/services/startApp.js';

const prepare = async (services) => {
  const [started] = await Promise.all([startApp(services), loadIconFonts()]);
  return started;
};

const App = ({ services }) => {
  const [started, setStarted] = useState(null);

  useEffect(() => {
    if (started) services.splash.hide();
    else prepare(services).then(setStarted);
  }, [services, started]);

  // The splash stays up until the theme is known, so that no light frame shows at night.
  if (!started) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <AppProviders services={services} preferences={started.preferences}>
            {started.session ? (
              <RootNavigator session={started.session} />
            ) : (
              <Interruption reason="start" onContinue={() => setStarted(null)} />
            )}
          </AppProviders>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
