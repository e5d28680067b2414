import { getStateFromPath } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';
import { addEventListener } from 'expo-linking';

import { FAQ_GROUPS } from '@/constants/help-topics';
import { createProfile } from '@/context/profile-store';
import { pass } from '@/test/support/app';
import { openPath } from '@/test/support/navigation';
import { PLAIN } from '@/test/support/scenarios';

import { linking } from './linking';

const HEADINGS = [
  ['live', 'Wednesday, March 10'],
  ['payday', 'Payday'],
  ['milestones', 'Milestones'],
  ['databases', 'Databases'],
  ['projects', 'Projects'],
  ['settings', 'Settings'],
  ['purchasing-power', 'Purchasing Power'],
  ['schedule', 'Schedule'],
  ['statistics', 'Statistics'],
  ['upgrade', 'Premium'],
  ['help', 'Help'],
  ['unknown/path', 'Wednesday, March 10'],
  ['projects/%E0%A4%A', 'Wednesday, March 10'],
];

async function receiveLink(path) {
  await act(async () => addEventListener.mock.lastCall[1]({ url: `paytide://${path}` }));
  await pass();
}

it.each(HEADINGS)('opens paytide://%s on a cold start', async (path, name) => {
  await openPath(path);
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

it.each(HEADINGS)('opens paytide://%s from another screen', async (path, name) => {
  await openPath('about');
  await receiveLink(path);
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

it('returns to the existing tabs instead of stacking a second set', async () => {
  await openPath('about');
  await receiveLink('payday');
  expect(screen.getAllByTestId('tab-live', { includeHiddenElements: true })).toHaveLength(1);
});

it('defers a link until onboarding is complete', async () => {
  await openPath('payday', { scenario: null });
  await act(async () => createProfile(PLAIN));
  await pass();
  expect(screen.getByTestId('payday-date')).toBeOnTheScreen();
});

it('has a route for every path that Help links to', () => {
  const paths = Object.values(FAQ_GROUPS).flatMap(Object.values).filter(Boolean);
  expect(paths.filter((path) => !getStateFromPath(path, linking.config))).toEqual([]);
});
