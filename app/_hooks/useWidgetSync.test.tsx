import { act } from '@testing-library/react-native';
import { createWidget } from 'expo-widgets';

import { MASK } from '@/constants/mask';
import { setBlurDefault } from '@/context/blur-store';
import { setManualMinutes } from '@/context/manual-minutes-store';
import { openApp, pass, press, setAppState } from '@/test/support/app';

const { updateTimeline } = createWidget('EarningsWidget');
const getCurrentPanel = () => updateTimeline.mock.lastCall[0][0].props.panels[0];

async function openAppAndPublish(options) {
  await openApp(options);
  await pass(100);
}

it('invites set-up before onboarding', async () => {
  await openAppAndPublish({ scenario: null });
  expect(getCurrentPanel().detail).toBe('Open Paytide to set up your salary.');
});

it('does not publish on a tick', async () => {
  await openAppAndPublish();
  updateTimeline.mockClear();
  await pass(120_000);
  expect(updateTimeline).not.toHaveBeenCalled();
});

it('republishes on foreground', async () => {
  await openAppAndPublish();
  await setAppState('background');
  jest.setSystemTime(new Date('2027-03-10T11:00'));
  await setAppState('active');
  await pass(100);
  expect(getCurrentPanel().figure).toBe('$57.47');
});

it('stays masked when republished during a five-second reveal', async () => {
  await openAppAndPublish();
  await act(async () => setBlurDefault(true));
  await press('Show amounts');
  await act(async () => setManualMinutes('2027-03-09', 60));
  await pass(100);
  expect(getCurrentPanel().figure).toBe(MASK);
});
