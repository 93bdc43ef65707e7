import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { dateAt, MINUTE } from '../../../rules/time/index.js';
import { useIsForeground, useIsOnline } from '../../context/PhoneContext.js';
import { useApi, useHousehold } from '../../context/SessionContext.js';
import { useClockReading } from '../../context/useClock.js';
import { createAskApi } from '../../services/api/askApi.js';
import { whileCurrent } from '../../utils/whileCurrent.js';

/** The server's count of free questions: undefined while unknown, and null where there is no limit. */
export const useQuota = () => {
  const api = useApi(createAskApi);
  const { plan, timeZone } = useHousehold();
  const householdDay = useClockReading(MINUTE, (now) => dateAt(now, timeZone));
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const isFocused = useIsFocused();
  const canRead = isOnline && isForeground && isFocused;
  const [quota, setQuota] = useState();

  useEffect(() => {
    if (!canRead) return undefined;
    const reading = api.readQuota().catch(() => undefined);
    return whileCurrent(reading, setQuota);
  }, [api, canRead, plan, householdDay]);

  return [quota, setQuota];
};
