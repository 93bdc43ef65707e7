import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useServices } from './ServicesContext.js';

/** Keeps the screen on for as long as this screen is in front and `isNeeded`. */
export const useKeepAwake = (isNeeded) => {
  const { keepAwake } = useServices();

  useFocusEffect(
    useCallback(() => (isNeeded ? keepAwake.hold() : undefined), [isNeeded, keepAwake]),
  );
};
