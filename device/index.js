import AsyncStorage from '@react-native-async-storage/async-storage';
import { hide } from 'expo-splash-screen';

import { biometrics } from './biometrics.js';
import { files } from './files.js';
import { haptics } from './haptics.js';
import { images } from './images.js';
import { keepAwake } from './keepAwake.js';
import { links } from './links.js';
import { network } from './network.js';
import { notifications } from './notifications.js';
import { pickers } from './pickers.js';
import { printing } from './printing.js';
import { secrets } from './secrets.js';
import { sharing } from './sharing.js';
import { signInBrowser } from './signInBrowser.js';

export const deviceServices = {
  biometrics,
  files,
  haptics,
  images,
  keepAwake,
  links,
  network,
  notifications,
  pickers,
  printing,
  secrets,
  sharing,
  signInBrowser,
  splash: { hide },
  storage: AsyncStorage,
};
