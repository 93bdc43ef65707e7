import { createContext, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormat } from '../utils/format.js';
import { useTimeZone } from './PhoneContext.js';
import { usePreference } from './PreferencesContext.js';
import { useToday } from './useClock.js';

const FormatContext = createContext(null);

export const FormatProvider = ({ children }) => {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const today = useToday();
  const [units] = usePreference('units');

  const format = useMemo(
    () => createFormat({ t, timeZone, today, units }),
    [t, timeZone, today, units],
  );

  return <FormatContext value={format}>{children}</FormatContext>;
};

export const useFormat = () => useContext(FormatContext);
