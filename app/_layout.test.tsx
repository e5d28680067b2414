import { screen } from '@testing-library/react-native';

import * as rules from '@/rules/live';
import { disk } from '@/test/support/android-storage';
import { figure, install, launchApp, openApp, press, relaunch } from '@/test/support/app';

it('keeps an unreadable profile, says so, and leaves the rest usable', async () => {
  await install();
  disk.values.set(disk.keyOf('profile'), '{"v":1,"da');
  await launchApp();
  expect(screen.getByText('This data could not be opened')).toBeOnTheScreen();

  await press('Settings', 'tab');
  await press(/Haptics/, 'switch');
  expect(screen.getByRole('switch', { name: /Haptics/ })).not.toBeChecked();
  expect(disk.values.get(disk.keyOf('profile'))).toBe('{"v":1,"da');
});

it('opens once a failed read works again', async () => {
  await install();
  disk.failsToRead = (key) => key.endsWith('profile');
  await launchApp();
  disk.mend();
  await press('Try again');
  expect(figure('live-hourly')).toBe('$28.74');
});

it('hides amounts when it cannot read whether they should be hidden', async () => {
  await install();
  disk.failsToRead = (key) => key.endsWith('settings');
  await launchApp();
  expect(figure('live-today')).toBe('Hidden');
});

it('shows a failed save until it has been retried', async () => {
  await openApp();
  disk.failsToWrite = () => true;
  await press('Hide amounts');
  expect(screen.getByText(/not saved yet/)).toBeOnTheScreen();

  disk.mend();
  await press('Try again');
  expect(screen.queryByText(/not saved yet/)).toBeNull();
  await relaunch();
  expect(figure('live-today')).toBe('Hidden');
});

it('recovers from a render error on retry', async () => {
  const consoleSpies = ['error', 'warn'].map((method) =>
    jest.spyOn(console, method).mockImplementation(() => {}),
  );
  const figuresSpy = jest.spyOn(rules, 'liveFigures').mockImplementation(() => {
    throw new Error('Simulated liveFigures failure');
  });
  await openApp();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  for (const spy of [figuresSpy, ...consoleSpies]) spy.mockRestore();
  await press('Try again');
  expect(figure('live-hourly')).toBe('$28.74');
});
