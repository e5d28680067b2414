import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifier } from './notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const DUE_DATE = new Date(2090, 2, 28, 9, 0);

async function getScheduledTrigger(date) {
  await createNotifier().schedule('id', date, 'Title', 'Body');
  return Notifications.scheduleNotificationAsync.mock.lastCall[0].trigger;
}

afterEach(() => jest.restoreAllMocks());

it('uses a calendar trigger on iOS', async () => {
  expect(await getScheduledTrigger(DUE_DATE)).toEqual({
    type: 'calendar',
    year: 2090,
    month: 3,
    day: 28,
    hour: 9,
    minute: 0,
    second: 0,
  });
});

it('uses a date trigger with a channel on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  expect(await getScheduledTrigger(DUE_DATE)).toEqual({
    type: 'date',
    date: DUE_DATE,
    channelId: 'payday',
  });
});

it('postpones a reminder that is due immediately instead of dropping it', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Date, 'now').mockReturnValue(DUE_DATE.getTime());
  expect((await getScheduledTrigger(DUE_DATE)).date - DUE_DATE).toBe(5000);
});

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the permission status %j to %s', async (status, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status);
  expect(await createNotifier().permission()).toBe(expected);
});

it('reports the tap that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { identifier: 'id' } },
  });
  const listener = jest.fn();
  createNotifier().onTap(listener);
  expect(listener).toHaveBeenCalledWith('id');
});
