import { screen } from '@testing-library/react-native';

import { daysOffStore } from '@/context/days-off-store';
import { figure, press, relaunch, type } from '@/test/support/app';
import { openPath, pickDateTime } from '@/test/support/navigation';
import { PLAIN } from '@/test/support/scenarios';

async function setManualTime(duration) {
  await openPath('schedule');
  await press(/March 9, 2027/);
  await type('Time worked', duration);
  await press('Save');
  await press(/March 9, 2027 · Adjusted/);
}

it('prices a day by its manual time', async () => {
  await setManualTime('4');
  expect(figure('day-pay')).toBe('$114.94');
});

it('returns to the automatic log when manual time is cleared', async () => {
  await setManualTime('4');
  await press('Clear manual time');
  await press(/March 9, 2027 · Workday/);
  expect(figure('day-pay')).toBe('$229.89');
});

it('does not reprice finished days when the week changes', async () => {
  await openPath('schedule', { now: '2027-03-10T18:00:00' });
  await press(/Working week/);
  await press('Friday', 'checkbox');
  await press('Save');
  expect(screen.getByText('From Mar 11, 2027')).toBeOnTheScreen();
  await press('Back');
  expect(figure('live-year')).toBe('$11,264.37');
});

it('previews the hourly rate of an unsaved vacation', async () => {
  await openPath('schedule');
  await press('Add vacation');
  await pickDateTime('Last day', '2027-03-24T12:00');
  expect(figure('vacation-rate')).toBe('$30.00');
});

it('moves the untouched end of a new vacation with its start', async () => {
  await openPath('schedule');
  await press('Add vacation');
  await pickDateTime('First day', '2027-08-02T12:00');
  await press('Save');
  expect(screen.getByRole('button', { name: /August 2, 2027 · Vacation/ })).toBeOnTheScreen();
});

it('rejects a second holiday on the same date', async () => {
  await openPath('schedule', { scenario: { ...PLAIN, holidays: ['2027-03-10'] } });
  await press('Add holiday');
  await type('Name', 'Founders’ Day');
  await press('Save');
  expect(screen.getByText('There is already a holiday on this date.')).toBeOnTheScreen();
});

it('imports another year of public holidays after New Year', async () => {
  await openPath('schedule');
  await press(/Public holidays/);
  await press('Save');
  jest.setSystemTime(new Date('2028-01-03T10:00'));
  await relaunch();
  expect(daysOffStore.getState().data.holidays.at(-1)).toMatchObject({
    date: '2029-12-25',
    name: 'Christmas Day',
  });
});
