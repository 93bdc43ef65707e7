import { registerRootComponent } from 'expo';

import DevApp from './DevApp.js';

registerRootComponent(DevApp);
