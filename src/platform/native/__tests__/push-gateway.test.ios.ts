import './install-native-mocks';

import * as Notifications from 'expo-notifications';

import { pushGateway } from '../ios/push-gateway';

const SOS_MESSAGE = { sosId: 'sos-1', personName: 'Ana' };

const notifications = jest.mocked(Notifications);
const handler = jest.fn();

const createNotification = (data: unknown) =>
  ({ request: { content: { data } } }) as Notifications.Notification;

const createResponse = (data: unknown) => ({
  actionIdentifier: 'default',
  notification: createNotification(data),
});

const receivePush = (data: unknown) =>
  notifications.addNotificationReceivedListener.mock.lastCall?.[0](createNotification(data));

it('registers with the APNs device token', async () => {
  notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'a1b2' });

  expect(await pushGateway.register()).toBe('a1b2');
});

it('unregisters from APNs', async () => {
  await pushGateway.unregister();

  expect(notifications.unregisterForNotificationsAsync).toHaveBeenCalled();
});

it.each([SOS_MESSAGE, { drillId: 'drill-1' }])('reports the received message %j', (message) => {
  pushGateway.onMessage(handler);

  receivePush(message);

  expect(handler).toHaveBeenCalledWith(message);
});

it.each([null, {}, { sosId: 7, personName: 'Ana' }])('ignores the payload %j', (data) => {
  pushGateway.onMessage(handler);

  receivePush(data);

  expect(handler).not.toHaveBeenCalled();
});

it('reports a tapped notification', () => {
  pushGateway.onMessage(handler);

  notifications.addNotificationResponseReceivedListener.mock.lastCall?.[0](
    createResponse(SOS_MESSAGE)
  );

  expect(handler).toHaveBeenCalledWith(SOS_MESSAGE);
});

it('reports and clears the notification that launched the app', () => {
  notifications.getLastNotificationResponse.mockReturnValueOnce(createResponse(SOS_MESSAGE));

  pushGateway.onMessage(handler);

  expect(handler).toHaveBeenCalledWith(SOS_MESSAGE);
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
