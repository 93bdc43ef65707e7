import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import DevApp from './DevApp.js';

// In a browser, a social sign-in ends by loading this page in its pop-up, only to report back.
const isSignInPopUp = maybeCompleteAuthSession().type === 'success';

if (!isSignInPopUp) registerRootComponent(DevApp);
