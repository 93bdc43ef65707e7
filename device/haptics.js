import * as Haptics from 'expo-haptics';

import { bestEffort } from './bestEffort.js';

export const haptics = {
  tap: () => bestEffort(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  success: () => bestEffort(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
};
