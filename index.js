import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';

import App from './App.js';
import { startCrashReports } from './device/crashReports.js';
import { deviceServices } from './device/index.js';

preventAutoHideAsync();

const { apiUrl, bugsnag } = Constants.expoConfig.extra;

const services = {
  ...deviceServices,
  apiUrl,
  crashReports: bugsnag?.apiKey ? startCrashReports(bugsnag.apiKey) : undefined,
};

const Lullwren = () => <App services={services} />;

registerRootComponent(Lullwren);
