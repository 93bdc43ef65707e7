import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useCloseScreen } from './useCloseScreen.js';
import { useRecord } from './useRecords.js';

/**
 * The record that a screen is about. Once either parent deletes it the screen closes, and shows
 * the last version while it slides away. Null only if it was gone from the start.
 */
export const useShownRecord = (kind, id) => {
  const record = useRecord(kind, id);
  const closeScreen = useCloseScreen();
  const [lastSeen, setLastSeen] = useState(record);
  const isGone = !record;

  if (record && record !== lastSeen) setLastSeen(record);

  useFocusEffect(
    useCallback(() => {
      if (isGone) closeScreen();
    }, [isGone, closeScreen]),
  );

  return record ?? lastSeen;
};
