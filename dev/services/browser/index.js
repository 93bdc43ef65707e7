import { signInBrowser } from '../../../device/signInBrowser.js';
import { phoneState } from '../phoneState.js';
import { files } from './files.js';
import { biometrics, haptics, keepAwake, links, network, secrets, splash } from './handset.js';
import { images } from './images.js';
import { pickers } from './pickers.js';
import { printing, sharing } from './sharing.js';
import { storage } from './storage.js';

// The browser tests' way in.
globalThis.standIns = { phoneState, storage, files };

export const platformServices = {
  biometrics,
  files,
  haptics,
  images,
  keepAwake,
  links,
  network,
  pickers,
  printing,
  secrets,
  sharing,
  signInBrowser,
  splash,
  storage,
};
