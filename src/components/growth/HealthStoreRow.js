import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsForeground } from '../../context/PhoneContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { useHandler } from '../../context/useAction.js';
import { useShowError } from '../../context/useErrorText.js';
import ListRow from '../ListRow.js';
import SwitchRow from '../SwitchRow.js';
import { useHealthStoreChoice } from './useHealthStoreChoice.js';

const LOOK = { icon: 'monitor-heart', tone: 'breast' };

const HealthStoreSwitch = ({ healthStore }) => {
  const { t } = useTranslation();
  const showError = useShowError();
  const isForeground = useIsForeground();
  const [choice, choose] = useHealthStoreChoice();
  const [permission, setPermission] = useState(null);

  // It can be changed in the phone's settings while the app is away.
  useEffect(() => {
    if (isForeground) healthStore.permission().then(setPermission, showError);
  }, [healthStore, isForeground, choice, showError]);

  const handleChange = useHandler(async (isOn) => {
    const answer = isOn ? await healthStore.requestPermission() : permission;
    setPermission(answer);
    await choose(isOn && answer === 'granted');
  });

  return (
    <SwitchRow
      {...LOOK}
      title={t('healthStore.title')}
      detail={t(permission === 'denied' ? 'healthStore.denied' : 'healthStore.detail')}
      value={Boolean(choice) && permission === 'granted'}
      onChange={handleChange}
    />
  );
};

/** A row for a RowGroup. */
const HealthStoreRow = () => {
  const { t } = useTranslation();
  const { healthStore } = useServices();

  if (healthStore) return <HealthStoreSwitch healthStore={healthStore} />;
  return <ListRow {...LOOK} title={t('healthStore.title')} detail={t('healthStore.unavailable')} />;
};

export default HealthStoreRow;
