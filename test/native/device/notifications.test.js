import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notifications } from '../../../device/notifications.js';

jest.mock('expo-notifications');

const [[foregroundHandler]] = Notifications.setNotificationHandler.mock.calls;

const date = new Date('2027-03-01T08:00:00Z');
const target = { screen: 'Leap', params: { leapNo: 3 } };

const scheduleOne = async () => {
  await notifications.schedule('leap:3', date, 'A leap begins soon', target);
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
};

test('a reminder is scheduled for its date, on a channel that Android has been given', async () => {
  const request = await scheduleOne();

  expect(request).toMatchObject({ identifier: 'leap:3', trigger: { type: 'date', date } });
  const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(Platform.select({ android: [request.trigger.channelId], ios: [] }));
});

test('a reminder reads back whole, although iOS turns its date into an interval', async () => {
  const request = { ...(await scheduleOne()), trigger: { type: 'timeInterval', seconds: 60 } };
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([request]);

  expect(await notifications.scheduled()).toEqual([
    { id: 'leap:3', date, text: 'A leap begins soon', target },
  ]);
});

test('a reminder is cancelled by its id', async () => {
  await notifications.cancel('leap:3');
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('leap:3');
});

test('a reminder also shows while the app is open', async () => {
  expect(await foregroundHandler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
])('the permission %j reads as %s', async (response, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  expect(await notifications.permission()).toBe(expected);
});

test('a refused prompt is denied, even where the phone would ask again', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });
  expect(await notifications.requestPermission()).toBe('denied');
});

test('the tap that started the app is reported, and so is each later one', async () => {
  const response = { notification: { request: await scheduleOne() } };
  const subscription = { remove: jest.fn() };
  Notifications.getLastNotificationResponse.mockReturnValue(response);
  Notifications.addNotificationResponseReceivedListener.mockReturnValue(subscription);
  const listener = jest.fn();

  const unsubscribe = notifications.onOpen(listener);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);
  unsubscribe();

  expect(listener.mock.calls).toEqual([[target], [target]]);
  expect(subscription.remove).toHaveBeenCalled();
});
