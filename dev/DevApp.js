import { useEffect, useReducer, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import App from '../App.js';
import DevOverlay from './panel/DevOverlay.js';
import { loadServices } from './services/index.js';
import { startDelivering } from './services/local/notifications.js';

const DevApp = () => {
  const [services, setServices] = useState(null);
  const [launchCount, restart] = useReducer((count) => count + 1, 0);

  useEffect(() => {
    loadServices().then(setServices);
    return startDelivering();
  }, []);

  if (!services) return null;

  return (
    <SafeAreaProvider>
      <App key={launchCount} services={services} />
      <DevOverlay services={services} onRestart={restart} />
    </SafeAreaProvider>
  );
};

export default DevApp;
