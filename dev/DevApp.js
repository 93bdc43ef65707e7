import { useEffect, useReducer, useState } from 'react';
import { StyleSheet, View } from 'react-native';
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
      <View style={styles.phone}>
        <App key={launchCount} services={services} />
        <DevOverlay services={services} onRestart={restart} />
      </View>
    </SafeAreaProvider>
  );
};

const styles = StyleSheet.create({
  phone: { flex: 1, width: '100%', maxWidth: 480, alignSelf: 'center', overflow: 'hidden' },
});

export default DevApp;
