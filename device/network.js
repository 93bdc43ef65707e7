import { addEventListener, configure } from '@react-native-community/netinfo';

// Left on, NetInfo would ask a Google server every minute whether the internet is there.
configure({ reachabilityShouldRun: () => false });

/** @type {Network} */
export const network = {
  // An unknown state counts as online, so that a request is at least tried.
  subscribe: (listener) => addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
