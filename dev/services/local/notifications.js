import { SECOND } from '../../../rules/time/index.js';
import { readPermission, requestPermission } from '../permissions.js';
import { phoneState } from '../phoneState.js';

const openListeners = new Set();

const deliverDue = () => {
  const now = Date.now();
  const due = phoneState.get().scheduledNotifications.filter(({ at }) => at <= now);

  for (const notification of due) {
    phoneState.remove('scheduledNotifications', notification.id);
    if (readPermission('notifications') === 'granted') {
      phoneState.put('deliveredNotifications', { ...notification, deliveredAt: now });
    }
  }
};

export const startDelivering = () => {
  const timer = setInterval(deliverDue, SECOND);
  return () => clearInterval(timer);
};

export const dismissNotification = ({ id }) => phoneState.remove('deliveredNotifications', id);

export const openNotification = (notification) => {
  dismissNotification(notification);
  if (notification.target) openListeners.forEach((listener) => listener(notification.target));
};

/** @type {NotificationService} */
export const notifications = {
  schedule: (id, date, text, target) =>
    phoneState.put('scheduledNotifications', { id, at: Number(date), text, target }),

  // After a jump of the clock, a phone would have shown what is due before the app could look.
  cancel: (id) => {
    deliverDue();
    return phoneState.remove('scheduledNotifications', id);
  },

  scheduled: async () => {
    deliverDue();
    const { scheduledNotifications } = phoneState.get();
    return scheduledNotifications.map(({ at, ...rest }) => ({ ...rest, date: new Date(at) }));
  },

  permission: async () => readPermission('notifications'),

  requestPermission: () => requestPermission('notifications'),

  onOpen: (listener) => {
    openListeners.add(listener);
    return () => openListeners.delete(listener);
  },
};
