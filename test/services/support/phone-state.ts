import type { TestPhone } from '../../harness/phone';

export const getCurrentAlarm = (phone: TestPhone) => phone.stores.alarm.getState().currentAlarm;

/** Returns the id of every alarm notification that the latest process has posted. */
export const getAlarmedIds = (phone: TestPhone) =>
  phone.platform.notifier.alarmLog.map(({ alarmId }) => alarmId);

export const getConnectionStatus = (phone: TestPhone) => phone.stores.connection.getState().status;

export const getDisplayedEvent = (phone: TestPhone, sosId: string) =>
  phone.services.displayedEvents.getEvent(sosId);

export const getDisplayedNotices = (phone: TestPhone) => [
  ...phone.platform.notifier.displayedNotices.values(),
];

export const getQueuedActions = (phone: TestPhone) => phone.stores.actionQueue.getState().actions;

export const getRefusals = (phone: TestPhone) => phone.stores.actionQueue.getState().refusals;

export const getRequestedScreens = (phone: TestPhone) =>
  phone.stores.navigation.getState().requestedScreens;

export const getRequestBodies = (phone: TestPhone, route: RegExp) =>
  phone.network.getRequests(route).map(({ body }) => body);

export const getSession = (phone: TestPhone) => phone.stores.session.getState();

export const getSignInState = (phone: TestPhone) => phone.stores.signIn.getState();
