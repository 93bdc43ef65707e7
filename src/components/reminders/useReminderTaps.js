import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { useChildren } from '../../context/ChildContext.js';
import { useServices } from '../../context/ServicesContext.js';

/** Gives a function that selects a reminder's child and opens its screen. */
export const useOpenReminder = () => {
  const navigation = useNavigation();
  const { children, selectChild } = useChildren();

  return useCallback(
    ({ screen, params, childId }) => {
      // A notification can wait in the tray until after its child was archived.
      if (!children.some(({ id }) => id === childId)) return;
      selectChild(childId);
      navigation.navigate(screen, params);
    },
    [navigation, children, selectChild],
  );
};

export const useNotificationTaps = () => {
  const { notifications } = useServices();
  const openReminder = useOpenReminder();

  useEffect(() => notifications.onOpen(openReminder), [notifications, openReminder]);
};
