import axios, { AxiosError, getAdapter } from 'axios';

import { phoneState } from './phoneState.js';

const send = getAdapter('xhr');

/** As in a tunnel: nothing is sent, and the reply to a request under way is lost. */
const sendUnlessOffline = (config) =>
  new Promise((resolve, reject) => {
    const fail = () => reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
    if (phoneState.get().isOffline) return fail();

    const unsubscribe = phoneState.subscribe(({ isOffline }) => isOffline && fail());
    send(config).then(resolve, reject).finally(unsubscribe);
  });

/** Lets the dev panel and tests cut the app's connection, while the app itself can still load. */
export const withOfflineSwitch = (network) => {
  axios.defaults.adapter = sendUnlessOffline;

  const subscribe = (listener) => {
    let isConnected = true;
    let reported;

    const report = () => {
      const isOnline = isConnected && !phoneState.get().isOffline;
      if (isOnline === reported) return;
      reported = isOnline;
      listener(isOnline);
    };

    const subscriptions = [
      phoneState.subscribe(report),
      network.subscribe((value) => {
        isConnected = value;
        report();
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  };

  return { subscribe };
};
