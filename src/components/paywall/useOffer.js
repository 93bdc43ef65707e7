import { useEffect, useState } from 'react';

import { useIsOnline } from '../../context/PhoneContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useApi } from '../../context/SessionContext.js';
import { createBillingApi } from '../../services/api/billingApi.js';
import { whileCurrent } from '../../utils/whileCurrent.js';

const LOADING = { status: 'loading' };

// Nobody is asked to pay unless the server could then honour the purchase.
const loadOffer = async (billing, api) => {
  const plans = billing && (await api.canVerify()) ? await billing.getPlans() : [];
  return plans.length > 0 ? { status: 'ready', plans } : { status: 'unavailable' };
};

/** What is on sale. `status` is loading, ready, unavailable, offline or failed. */
export const useOffer = () => {
  const { billing } = useServices();
  const api = useApi(createBillingApi);
  const isOnline = useIsOnline();
  const [offer, setOffer] = useState(LOADING);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    const failure = { status: isOnline ? 'failed' : 'offline' };
    const loading = loadOffer(billing, api).catch(() => failure);

    return whileCurrent(loading, setOffer);
  }, [billing, api, isOnline, attempt]);

  const retry = () => {
    setOffer(LOADING);
    setAttempt(attempt + 1);
  };

  return { ...offer, retry };
};
