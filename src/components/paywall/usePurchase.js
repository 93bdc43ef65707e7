import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext.js';
import { useApi } from '../../context/SessionContext.js';
import { useAction } from '../../context/useAction.js';
import { createBillingApi } from '../../services/api/billingApi.js';

const FINAL_REFUSALS = ['receiptInvalid', 'purchaseExpired', 'receiptInUse'];

/** Buying and restoring. A `problem` stays on screen, since money may have changed hands. */
export const usePurchase = () => {
  const { t } = useTranslation();
  const { billing, haptics } = useServices();
  const api = useApi(createBillingApi);
  const [problem, setProblem] = useState(null);

  const redeem = async ({ receipt }) => {
    try {
      await api.redeem(receipt);
      haptics.success();
    } catch ({ code }) {
      setProblem(t(FINAL_REFUSALS.includes(code) ? `errors.${code}` : 'paywall.notConfirmed'));
    }
  };

  const [buy, isBuying] = useAction(async (planId) => {
    setProblem(null);
    const purchase = await billing.purchase(planId);
    if (purchase) await redeem(purchase);
  });

  const [restore, isRestoring] = useAction(async () => {
    setProblem(null);
    const purchase = await billing.restore();
    if (purchase) await redeem(purchase);
    else setProblem(t('paywall.nothingToRestore'));
  });

  return { buy, isBuying, restore, isRestoring, problem };
};
