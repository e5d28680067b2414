import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '@/constants/languages';

import type english from './en';
import type { Strings } from './strings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

type Texts = { [key: string]: string | Texts };

const NAMESPACE = 'translation';

const CATALOGUES: Record<Language, () => Promise<{ default: Strings<typeof english> }>> = {
  en: () => import('./en'),
  de: () => import('./de'),
  it: () => import('./it'),
  es: () => import('./es'),
};

export const i18n = createInstance();

// React escapes what it draws, and formats/ escapes what goes into files.
void i18n.use(initReactI18next).init({
  resources: {},
  fallbackLng: false,
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** Italian and Spanish ask for a `_many` form on whole millions, which reads like `_other`. */
function withManyForms(texts: Texts): Texts {
  const filled: Texts = {};
  for (const [key, text] of Object.entries(texts)) {
    filled[key] = typeof text === 'string' ? text : withManyForms(text);
    if (key.endsWith('_other')) filled[key.replace(/other$/, 'many')] = text;
  }
  return filled;
}

export async function loadLanguage(language: Language): Promise<void> {
  if (i18n.hasResourceBundle(language, NAMESPACE)) return;
  const { default: texts } = await CATALOGUES[language]();
  i18n.addResourceBundle(language, NAMESPACE, withManyForms(texts));
}
