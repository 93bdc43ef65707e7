import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { dateAt, MINUTE } from '../../../rules/time/index.js';
import { useIsForeground, useIsOnline } from '../../context/PhoneContext.js';
import { useApi, useHousehold } from '../../context/SessionContext.js';
import { useClockReading } from '../../context/useClock.js';
import { createAskApi } from '../../services/api/askApi.js';

/** The server's count of free questions: undefined while unknown, and null where there is no limit. */
export const useQuota = () => {
  const api = useApi(createAskApi);
  const { plan, timeZone } = useHousehold();
  const householdDay = useClockReading(MINUTE, (now) => dateAt(now, timeZone));
  const canRead = [useIsOnline(), useIsForeground(), useIsFocused()].every(Boolean);
  const [quota, setQuota] = useState();

  useEffect(() => {
    if (!canRead) return undefined;
    let isCurrent = true;
    api
      .readQuota()
      .catch(() => undefined)
      .then((latest) => isCurrent && setQuota(latest));
    return () => {
      isCurrent = false;
    };
  }, [api, canRead, plan, householdDay]);

  return [quota, setQuota];
};
