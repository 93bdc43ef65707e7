import { useEffect, useState, useSyncExternalStore } from 'react';

import { SECOND } from '../../rules/time/index.js';
import { phoneState } from '../services/phoneState.js';

export const usePhoneState = () => useSyncExternalStore(phoneState.subscribe, phoneState.get);

export const useTickingNow = () => {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), SECOND);
    return () => clearInterval(timer);
  }, []);
  return now;
};

export const useFetched = (fetchValue) => {
  const [result, setResult] = useState({});
  useEffect(() => {
    fetchValue().then(
      (value) => setResult({ value }),
      (error) => setResult({ error }),
    );
  }, [fetchValue]);
  return result;
};
