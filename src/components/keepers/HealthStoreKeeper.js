import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../../context/FeedbackContext.js';
import { useIsForeground } from '../../context/PhoneContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useAccount } from '../../context/SessionContext.js';
import { useRecords, useStore } from '../../context/useRecords.js';
import { createHealthCopier } from '../../services/healthCopier.js';
import { createStorageKeys } from '../../services/store/storageKeys.js';
import { useHealthStoreChoice } from '../growth/useHealthStoreChoice.js';

/** Copies measurements to the health store, whoever logged them and whichever screen is open. */
const HealthStoreKeeper = () => {
  const { t } = useTranslation();
  const { healthStore, storage } = useServices();
  const { user, household } = useAccount();
  const { toast } = useFeedback();
  const store = useStore();
  const measurements = useRecords('measurement');
  const children = useRecords('child');
  const isForeground = useIsForeground();
  const [choice] = useHealthStoreChoice();

  const owner = { userId: user.id, householdId: household.id };
  const storageKey = createStorageKeys(owner).local('health');
  const copy = useMemo(
    () => healthStore && createHealthCopier({ store, healthStore, storage, storageKey }),
    [store, healthStore, storage, storageKey],
  );

  useEffect(() => {
    if (choice && isForeground) copy?.().catch(() => toast(t('healthStore.failed')));
  }, [copy, choice, isForeground, measurements, children, toast, t]);

  return null;
};

export default HealthStoreKeeper;
