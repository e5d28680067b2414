import { create } from 'zustand';

import { changeSettings, settingsStore } from './settings-store';

const REVEAL_TIME = 5000;

type SettingsState = ReturnType<typeof settingsStore.getState>;

export const useIsRevealed = create(() => false);

let revealTimer: ReturnType<typeof setTimeout> | undefined;

/** Settings that cannot be read may have asked for blur, so they count as blur by default. */
export const blursByDefault = ({ status, data }: SettingsState) =>
  status !== 'ready' || data.blurDefault;

/** Whether amounts are private, a brief reveal aside. */
export const isBlurOn = (state: SettingsState) => blursByDefault(state) || state.data.blurred;

export function endReveal(): void {
  clearTimeout(revealTimer);
  useIsRevealed.setState(false, true);
}

export function revealBriefly(): void {
  clearTimeout(revealTimer);
  revealTimer = setTimeout(endReveal, REVEAL_TIME);
  useIsRevealed.setState(true, true);
}

/** What the eye button does. */
export function toggleBlur(): void {
  const state = settingsStore.getState();
  if (!blursByDefault(state)) changeSettings({ blurred: !state.data.blurred });
  else if (useIsRevealed.getState()) endReveal();
  else revealBriefly();
}

export function setBlurDefault(blurDefault: boolean): void {
  endReveal();
  changeSettings({ blurDefault, blurred: false });
}
