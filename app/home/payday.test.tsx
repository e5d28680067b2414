import { act, screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';

import { changeSettings } from '@/context/settings-store';
import { useDevSettings } from '@/dev/dev-settings';
import { memoryNotifier, tapNotification, useNotifierState } from '@/dev/stand-ins/notifier';
import { pass, press, setAppState } from '@/test/support/app';
import { openPath, pickDateTime } from '@/test/support/navigation';

const services = { notifier: memoryNotifier };
const getScheduled = () => useNotifierState.getState().scheduled;

async function enableReminder() {
  await openPath('payday', { services });
  await press('3 days before', 'switch');
}

beforeEach(async () => {
  await memoryNotifier.cancelAll();
  useDevSettings.setState({ permission: 'undetermined', permissionResponse: 'granted' });
});

it('explains a payday that moved off a weekend', async () => {
  await openPath('payday', { now: '2027-02-10T10:00:00' });
  expect(screen.getByText('Moved from Sun, Feb 28 (weekend)')).toBeOnTheScreen();
});

it('celebrates on payday and names the next one', async () => {
  await openPath('payday', { now: '2027-03-31T15:00:00' });
  expect(screen.getByText('It’s payday!')).toBeOnTheScreen();
  expect(screen.getByTestId('payday-date')).toHaveTextContent('Friday, April 30, 2027');
});

it('masks the expected pay in blur mode', async () => {
  await openPath('payday');
  await press('Hide amounts');
  expect(screen.queryByText(/\$/)).toBeNull();
});

it('does not request permission before a reminder is enabled', async () => {
  await openPath('payday', { services });
  expect(useDevSettings.getState().permission).toBe('undetermined');
});

it('schedules an enabled reminder for twelve paydays', async () => {
  await enableReminder();
  expect(getScheduled()).toHaveLength(12);
  expect(getScheduled()[0]).toMatchObject({
    date: new Date('2027-03-28T09:00'),
    title: 'Payday in 3 days',
  });
});

it('reschedules when the time changes', async () => {
  await enableReminder();
  await press(/Reminder time/);
  await pickDateTime('Reminder time', '2027-01-01T18:30');
  await press('Save');
  expect(getScheduled()[0].date).toEqual(new Date('2027-03-28T18:30'));
});

it('reschedules when the language changes', async () => {
  await enableReminder();
  await act(async () => changeSettings({ language: 'de' }));
  await pass();
  expect(getScheduled()[0].title).toBe('Zahltag in 3 Tagen');
});

it('extends the schedule on foreground', async () => {
  await enableReminder();
  await setAppState('background');
  jest.setSystemTime(new Date('2027-09-10T10:00'));
  await setAppState('active');
  await pass();
  expect(getScheduled().at(-1).date).toEqual(new Date('2028-08-28T09:00'));
});

it('links to the system settings when permission is denied', async () => {
  useDevSettings.setState({ permissionResponse: 'denied' });
  await enableReminder();
  await press('Open system settings');
  expect(openSettings).toHaveBeenCalled();
});

it('opens Payday when a reminder is tapped', async () => {
  await openPath('schedule', { services });
  await act(async () => tapNotification('id'));
  await pass();
  expect(screen.getByTestId('payday-date')).toBeOnTheScreen();
});
