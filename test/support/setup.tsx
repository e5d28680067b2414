import fc from 'fast-check';

fc.configureGlobal({ seed: 2027, numRuns: 60 });

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('./android-storage'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({
  getRandomValues: jest.requireActual('node:crypto').randomFillSync,
}));
jest.mock('expo-font', () => ({
  loadAsync: async () => {},
  isLoaded: () => true,
  useFonts: () => [true],
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-linking', () => ({
  getLinkingURL: jest.fn(() => null),
  clearInitialURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove() {} })),
  openURL: jest.fn(async () => true),
  openSettings: jest.fn(async () => {}),
}));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageCode: 'en', regionCode: 'US', currencyCode: 'USD' }]),
  getCalendars: jest.fn(() => [
    { timeZone: 'Europe/Berlin', uses24hourClock: true, firstWeekday: 2 },
  ]),
}));

// The preset's Modal never reports that it was dismissed, as iOS does.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { createElement, useEffect } = jest.requireActual('react');
  function Modal({ visible, onDismiss, ...props }) {
    useEffect(() => {
      if (!visible) onDismiss?.();
    }, [visible, onDismiss]);
    return visible ? createElement('Modal', props) : null;
  }
  return { __esModule: true, default: Modal };
});

jest.mock('expo-file-system', () => jest.requireActual('./file-system'));
beforeEach(() => jest.requireActual('./file-system').files.clear());

// The preset's TextInput mock lacks this method.
jest.requireActual('react-native').TextInput.prototype.setSelection = jest.fn();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

jest.mock('expo-widgets', () => {
  const widgets = {
    EarningsWidget: { updateTimeline: jest.fn() },
    PaydayWidget: { updateTimeline: jest.fn() },
  };
  return { createWidget: (name) => widgets[name] };
});
