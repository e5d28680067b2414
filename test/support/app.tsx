import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { BACKGROUND_TASKS_DELAY_MS, RootLayout } from '@/app/_layout';
import { endReveal } from '@/context/blur-store';
import { useLifecycle } from '@/context/lifecycle-store';
import { usePrompts } from '@/context/prompt-store';
import { loadScenario } from '@/dev/scenario';

import { freshInstall, restart } from './restart';
import { PLAIN, WORKDAY } from './scenarios';

const appStateListeners = new Set();

export const pass = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Stores a scenario, or with `null` nothing, on a fresh install whose clock stands at `now`. */
export async function install({ scenario = PLAIN, now = WORKDAY } = {}) {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: new Date(now), doNotFake: ['nextTick', 'setImmediate'] });
  AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  await freshInstall();
  if (scenario) await loadScenario(scenario);
}

/** Cold-starts the app on the stored data and waits until its background tasks have mounted. */
export async function launchApp(services = {}) {
  await restart();
  endReveal();
  useLifecycle.setState({ isActive: true });
  usePrompts.setState({ hosts: [] }, true);
  render(<RootLayout services={services} />);
  for (const duration of [0, BACKGROUND_TASKS_DELAY_MS, 0, 0]) await pass(duration);
}

export async function openApp({ services, ...options } = {}) {
  await install(options);
  await launchApp(services);
}

export async function relaunch(services) {
  screen.unmount();
  await launchApp(services);
}

export const setAppState = (state) =>
  act(async () => appStateListeners.forEach((listener) => listener(state)));

/** Presses the topmost control with this name, and lets any sheet finish closing. */
export async function press(name, role = 'button') {
  await act(async () => void fireEvent.press(screen.getAllByRole(role, { name }).at(-1)));
  await pass(1);
  await pass(199);
  await pass();
}

export const type = (label, text) =>
  act(async () => fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text));

export function figure(testID) {
  const { props } = screen.getByTestId(testID);
  return props['aria-label'] ?? props.children;
}
