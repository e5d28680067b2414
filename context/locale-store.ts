import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { Language } from '@/constants/languages';
import { deviceConventions, deviceLanguage } from '@/device/locale';
import { i18n, loadLanguage } from '@/i18n';
import { createFormat } from '@/i18n/format';

import { settingsStore } from './settings-store';

function localeFor(language: Language) {
  return { language, format: createFormat(deviceConventions(language)) };
}

/** The language on screen, and the formats that go with it in the device's region. */
export const useLocale = create(() => localeFor(deviceLanguage()));

const wantedLanguage = () => settingsStore.getState().data.language ?? deviceLanguage();

/** Brings texts and formats into line with the settings and the device. */
export async function refreshLocale(): Promise<void> {
  const language = wantedLanguage();
  await loadLanguage(language);
  if (language !== wantedLanguage()) return;
  if (i18n.language !== language) await i18n.changeLanguage(language);
  const next = localeFor(language);
  if (!shallow(next.format.conventions, useLocale.getState().format.conventions))
    useLocale.setState(next);
}
