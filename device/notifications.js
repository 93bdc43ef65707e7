import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'reminders';

// Without a handler, a reminder that falls due while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// Android shows its permission prompt only once a channel exists.
const createChannel = async () => {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
};

// iOS gives a date trigger back as an interval, so the date is read from the content.
const toReminder = ({ identifier, content }) => ({
  id: identifier,
  date: new Date(content.data.dueAt),
  text: content.body,
  target: content.data.target,
});

/** @type {NotificationService} */
export const notifications = {
  schedule: async (id, date, text, target) => {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        body: text,
        sound: true,
        data: { dueAt: Number(date), ...(target && { target }) },
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: CHANNEL_ID,
      },
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  scheduled: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(toReminder),

  // Android 13 reports "denied" before it has ever asked; only `canAskAgain` tells the two apart.
  permission: async () => {
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    return status === 'denied' && canAskAgain ? 'undetermined' : status;
  },

  requestPermission: async () => {
    await createChannel();
    const { status } = await Notifications.requestPermissionsAsync();
    return status;
  },

  onOpen: (listener) => {
    const handleResponse = ({ notification }) => {
      Notifications.clearLastNotificationResponse();
      const { target } = toReminder(notification.request);
      if (target) listener(target);
    };

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },
};
