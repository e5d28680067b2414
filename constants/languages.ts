export const LANGUAGES = ['en', 'de', 'it', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each in its own language, so that it can be found from any other. */
const NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  it: 'Italiano',
  es: 'Español',
};

export const LANGUAGE_CHOICES = LANGUAGES.map((value) => ({ value, label: NAMES[value] }));
