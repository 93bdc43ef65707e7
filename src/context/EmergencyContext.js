import { getLocales } from 'expo-localization';
import { createContext, useContext } from 'react';

import { DAY } from '../../rules/time/index.js';
import { listedCountry } from '../data/phoneNumbers/index.js';
import { usePreference } from './PreferencesContext.js';
import { useHousehold } from './SessionContext.js';
import { useNow } from './useClock.js';
import { useRecords } from './useRecords.js';

// Nobody remembers to switch back after a holiday.
const TRAVEL_LASTS = 14 * DAY;

const OwnNumbersContext = createContext([]);

export const OwnNumbersProvider = ({ children }) => (
  <OwnNumbersContext value={useRecords('emergencyContact')}>{children}</OwnNumbersContext>
);

/** The household's own numbers. None when signed out. */
export const useOwnNumbers = () => useContext(OwnNumbersContext);

export const suggestCountry = () => listedCountry(getLocales()[0].regionCode);

/** Whose numbers to show: the country being visited, else the household's, else the phone's. */
export const useEmergencyCountry = () => {
  const home = listedCountry(useHousehold()?.country ?? suggestCountry());
  const [travel, setTravel] = usePreference('travel');
  const now = useNow();
  const country = travel && now < travel.until ? travel.country : home;

  return {
    country,
    isTravelling: country !== home,
    setCountry: (chosen) =>
      setTravel(chosen === home ? null : { country: chosen, until: Date.now() + TRAVEL_LASTS }),
  };
};
