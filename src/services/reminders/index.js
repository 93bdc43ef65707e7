import { createObservable } from '../observable.js';
import { createReconciler } from './reconciler.js';

const createReminderService = ({ notifications, crashReports }) => {
  const onError = (error) => crashReports?.report(error);
  // The permission is null until the phone has answered.
  const state = createObservable({ permission: null });

  // If the phone cannot answer, reminders show in the app, as after a no.
  const adoptPermission = async (answer) => {
    const permission = await answer.catch((error) => {
      onError(error);
      return 'denied';
    });
    state.update({ permission });
    return permission;
  };

  return {
    state,
    reconcile: createReconciler({ notifications, onError }),
    checkPermission: () => adoptPermission(notifications.permission()),
    requestPermission: () => adoptPermission(notifications.requestPermission()),
  };
};

const byPhone = new WeakMap();

/** A phone has one list of notifications, so everything that changes it shares one service. */
export const reminderServiceFor = (services) => {
  if (!byPhone.has(services)) byPhone.set(services, createReminderService(services));
  return byPhone.get(services);
};

/** Reminders name a child, so none may outlast its household on this phone. */
export const cancelRemindersOnLeaving = (session, services) => {
  let { workspace: lastOpen } = session.state.get();

  const cancelIfLeft = () => {
    const { workspace } = session.state.get();
    if (!workspace || workspace !== lastOpen) reminderServiceFor(services).reconcile([]);
    lastOpen = workspace;
  };

  cancelIfLeft();
  return session.state.subscribe(cancelIfLeft);
};
