import { act, fireEvent, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';

import { install, launchApp, press } from './app';

/** Cold-starts the app on the stored data through the deep link for `path`. */
export async function launchAtPath(path, services) {
  getLinkingURL.mockReturnValueOnce(`paytide://${path}`);
  await launchApp(services);
}

/** Installs a scenario and cold-starts the app at `path`. */
export async function openPath(path, { services, ...options } = {}) {
  await install(options);
  await launchAtPath(path, services);
}

/** Selects `localTime` in the iOS picker of the date or time field named `label`. */
export async function pickDateTime(label, localTime) {
  await press(label);
  await act(async () =>
    fireEvent(screen.getByTestId('date-time-wheel'), 'valueChange', {}, new Date(localTime)),
  );
  await press('Done');
}
