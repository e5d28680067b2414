import { act, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import { correctSalary } from '@/context/profile-store';
import { openApp, pass, press, relaunch } from '@/test/support/app';
import { openPath } from '@/test/support/navigation';
import { PLAIN, WORKDAY } from '@/test/support/scenarios';

it('celebrates several milestones at once with one haptic', async () => {
  await openApp();
  expect(screen.getByText('4 milestones reached')).toBeOnTheScreen();
  expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
});

it('does not celebrate again after a restart', async () => {
  await openApp();
  await pass(6000);
  await relaunch();
  expect(screen.queryByTestId('celebration')).toBeNull();
});

it('celebrates a crossing while another screen is open', async () => {
  await openPath('settings', { now: '2027-01-01T12:28:00' });
  await pass(48_000);
  expect(screen.getByTestId('celebration')).toHaveTextContent(/Making waves/);
});

it('masks the dates, progress and forecast in blur mode', async () => {
  await openPath('milestones');
  await press('Hide amounts');
  expect(screen.queryByText(/March|2028|%|\.\d\d/)).toBeNull();
});

it('keeps a badge stored under a wrong clock locked after the salary is lowered', async () => {
  await openPath('milestones', { now: '2030-01-01T00:00:00' });
  jest.setSystemTime(new Date(WORKDAY));
  await act(async () =>
    correctSalary('2027-01-01', { ...PLAIN.salaries[0], amountMinor: 1_000_000 }),
  );
  jest.setSystemTime(new Date('2030-01-01T00:00:00'));
  await pass(60_000);
  expect(screen.getByTestId('milestone-m5')).toHaveTextContent(/Locked/);
});
