import { getCalendars } from 'expo-localization';
import { createContext, useContext, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from './ServicesContext.js';

const OnlineContext = createContext(true);
const ForegroundContext = createContext(true);
const TimeZoneContext = createContext('UTC');

const readTimeZone = () => getCalendars()[0].timeZone ?? 'UTC';

/** What the phone is doing: its connection, whether the app is in front, and where it is. */
export const PhoneProvider = ({ children }) => {
  const { network } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  const [isForeground, setIsForeground] = useState(AppState.currentState !== 'background');
  const [timeZone, setTimeZone] = useState(readTimeZone);

  useEffect(() => network.subscribe(setIsOnline), [network]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      setIsForeground(appState !== 'background');
      setTimeZone(readTimeZone());
    });
    return () => subscription.remove();
  }, []);

  return (
    <OnlineContext value={isOnline}>
      <ForegroundContext value={isForeground}>
        <TimeZoneContext value={timeZone}>{children}</TimeZoneContext>
      </ForegroundContext>
    </OnlineContext>
  );
};

export const useIsOnline = () => useContext(OnlineContext);
export const useIsForeground = () => useContext(ForegroundContext);
export const useTimeZone = () => useContext(TimeZoneContext);
