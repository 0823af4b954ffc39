import * as expoNotifications from 'expo-notifications';

import { notifications } from './notifications';
import { buildReminder } from '../testing/builders/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'requestable'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (response, expected) => {
  expoNotifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await notifications.getPermission()).toBe(expected);
});

test('schedules a reminder for its date', async () => {
  await notifications.replaceReminders([buildReminder()], 'Reminders');

  expect(expoNotifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    content: { title: 'Instalment due tomorrow', data: { link: 'quotas' } },
    trigger: { type: 'date', date: new Date('2027-01-14T12:00:00Z') },
  });
});

test("skips a reminder that has passed on the phone's clock", async () => {
  await notifications.replaceReminders([buildReminder({ remindAt: '2027-01-08T12:59:00Z' })], 'Reminders');

  expect(expoNotifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('reports the tap that started the app', () => {
  expoNotifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data: { link: 'quotas' } } } },
  });
  const onTap = jest.fn();

  notifications.watchReminderTaps(onTap);

  expect(onTap).toHaveBeenCalledWith('quotas');
});
