import { screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import * as rules from '@/rules/live';
import { figure, openApp, pass, press, relaunch, setAppState } from '@/test/support/app';

const FIGURES = ['live-today', 'live-period', 'live-year', 'live-hourly'];

it('starts counting by itself when the shift begins', async () => {
  await openApp({ now: '2027-03-10T08:59:00' });
  expect(screen.getByText('Next start: today, 09:00')).toBeOnTheScreen();
  await pass(70_000);
  expect(screen.getByText('Working')).toBeOnTheScreen();
  expect(figure('live-today')).toBe('$0.08');
});

it('ticks only while it is visible and counting, and catches up from the clock', async () => {
  await openApp();
  const ticks = jest.spyOn(rules, 'liveFigures');
  const ticksInAMinute = async () => {
    ticks.mockClear();
    await pass(60_000);
    return ticks.mock.calls.length;
  };
  expect(await ticksInAMinute()).toBeGreaterThanOrEqual(60);

  await press('Settings', 'tab');
  expect(await ticksInAMinute()).toBe(0);

  await press('Live', 'tab');
  await setAppState('background');
  expect(await ticksInAMinute()).toBe(0);
  expect(figure('live-today')).toBe('Hidden');

  jest.setSystemTime(new Date('2027-03-11T18:05:00'));
  await setAppState('active');
  await pass(2000);
  expect(FIGURES.map(figure)).toEqual(['$229.89', '$2,298.85', '$11,494.25', '$28.74']);
  expect(await ticksInAMinute()).toBe(0);
});

it('gives one haptic tick for each whole dollar, unless that is turned off', async () => {
  await openApp();
  await pass(180_000);
  expect(figure('live-today')).toBe('$30.17');
  expect(Haptics.selectionAsync).toHaveBeenCalledTimes(2);

  await press('Settings', 'tab');
  await press(/Tick as you earn/, 'switch');
  await press('Live', 'tab');
  await pass(180_000);
  expect(Haptics.selectionAsync).toHaveBeenCalledTimes(2);
});

it('leaves no amount or yearly progress in the tree under blur, also after a restart', async () => {
  await openApp();
  await press('Hide amounts');
  await relaunch();
  expect(FIGURES.map(figure)).toEqual(FIGURES.map(() => 'Hidden'));
  expect(screen.queryByText(/[$%]/, { includeHiddenElements: true })).toBeNull();
  expect(screen.queryByLabelText('Yearly progress')).toBeNull();
});

it('with blur by default, reveals for five seconds', async () => {
  await openApp({ now: '2027-03-10T20:00:00' });
  await press('Settings', 'tab');
  await press(/Blur by default/, 'switch');
  await relaunch();
  expect(figure('live-today')).toBe('Hidden');

  await press('Show amounts');
  await pass(4700);
  expect(figure('live-today')).toBe('$229.89');
  await pass(200);
  expect(figure('live-today')).toBe('Hidden');
});
