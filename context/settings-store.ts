import { type Settings, SETTINGS_KIND } from '@/types/settings';

import { getDocumentStore } from './storage/saved-store';

export const settingsStore = getDocumentStore(SETTINGS_KIND, {
  theme: 'system',
  haptics: true,
  hapticTick: true,
  blurred: false,
  blurDefault: false,
  notify5: false,
  notify3: false,
  notify0: false,
  notifyTime: '09:00',
});

export function changeSettings(change: Partial<Settings>): void {
  settingsStore.update((settings) => ({ ...settings, ...change }));
}
