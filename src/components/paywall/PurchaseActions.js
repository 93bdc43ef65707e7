import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import AppButton from '../AppButton.js';
import AppText from '../AppText.js';
import Choices from '../Choices.js';
import Notice from '../Notice.js';
import { useOffer } from './useOffer.js';
import { usePurchase } from './usePurchase.js';

const Plans = ({ plans }) => {
  const { t } = useTranslation();
  const { buy, isBuying, restore, isRestoring, problem } = usePurchase();
  const [planId, setPlanId] = useState();
  const plan = plans.find(({ id }) => id === planId) ?? plans[0];
  const priceOf = ({ period, price }) => t(`paywall.price.${period}`, { price });

  return (
    <>
      {problem && <Notice role="alert" tone="amber" text={problem} />}
      {plans.length > 1 && (
        <Choices
          label={t('paywall.plan')}
          options={plans.map((option) => ({ value: option.id, label: priceOf(option) }))}
          value={plan.id}
          onChange={setPlanId}
        />
      )}
      <AppButton
        label={t('paywall.buy', { price: priceOf(plan) })}
        isBusy={isBuying}
        disabled={isRestoring}
        onPress={() => buy(plan.id)}
      />
      <AppButton
        compact
        variant="raised"
        label={t('paywall.restore')}
        isBusy={isRestoring}
        disabled={isBuying}
        onPress={() => restore()}
      />
      <AppText variant="caption" tone="muted" centred>
        {t(`paywall.renews.${plan.period}`)}
      </AppText>
    </>
  );
};

const PurchaseActions = () => {
  const { t } = useTranslation();
  const { status, plans, retry } = useOffer();

  if (status === 'ready') return <Plans plans={plans} />;
  if (status === 'loading') return <AppButton isBusy disabled label={t('paywall.loading')} />;

  return (
    <Notice
      tone="amber"
      title={t(`paywall.${status}.title`)}
      text={t(`paywall.${status}.text`)}
      onPress={status === 'failed' ? retry : undefined}
    />
  );
};

export default PurchaseActions;
