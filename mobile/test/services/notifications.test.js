import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifications } from '../../src/services/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const ALERT = {
  id: 'reminder-1',
  title: 'Call Marcus',
  body: 'Order #7',
  dueAt: '2090-03-01T09:00:00.000Z',
  orderId: null,
};

beforeEach(() => Object.values(Notifications).forEach((member) => member.mockReset?.()));

/** Resolves to the request that the library got. */
async function scheduleAlert() {
  await createNotifications().scheduleAlerts([ALERT]);
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

test('a trigger has a type, a Date and the channel', async () => {
  const { trigger } = await scheduleAlert();

  expect(trigger).toEqual({ type: 'date', date: new Date('2090-03-01T09:00:00.000Z'), channelId: 'reminders' });
});

test('a scheduled alert is listed with the same fields', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([await scheduleAlert()]);

  expect(await createNotifications().listScheduledAlerts()).toEqual([ALERT]);
});

test('the response that launched the app gives its alert', async () => {
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request: await scheduleAlert() } });

  expect(createNotifications().getPressedAlert()).toEqual(ALERT);
});

test('an alert in the foreground has a banner, a list entry and sound', async () => {
  createNotifications();

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
  });
});

test('on Android, the channel exists before the permission request', async () => {
  let channelCount;
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  Notifications.requestPermissionsAsync.mockImplementation(() => {
    channelCount = Notifications.setNotificationChannelAsync.mock.calls.length;
  });

  await createNotifications().requestPermission();

  expect(channelCount).toBe({ android: 1, ios: 0 }[Platform.OS]);
});

test.each([
  { granted: true, canAskAgain: true },
  { granted: false, canAskAgain: false },
])('the permission %j is not requested again', async (permission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);

  await createNotifications().requestPermission();

  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});
