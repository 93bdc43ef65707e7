import { useEffect, useState } from 'react';

import { SECOND } from '../../rules/time/index.js';
import { useObservable } from '../../src/context/useObservable.js';
import { phoneState } from '../services/phoneState.js';

export const usePhoneState = () => useObservable(phoneState);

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
