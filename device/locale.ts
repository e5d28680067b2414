import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import { type Language, LANGUAGES } from '@/constants/languages';
import type { Conventions } from '@/i18n/format';
import { CURRENCIES, currencyOfRegion } from '@/rules/currency';

// For devices that do not say which day starts their week.
const SUNDAY_FIRST_REGIONS = 'US CA MX BR CO DO GT HN NI PA PE PR PY SV VE IL IN JP KR PH ZA'.split(
  ' ',
);

export function deviceLanguage(): Language {
  const spoken = getLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return spoken[0] ?? 'en';
}

export function deviceRegion(): string | undefined {
  return getLocales().find(({ regionCode }) => regionCode)?.regionCode ?? undefined;
}

export function deviceCurrency(): string {
  const { currencyCode } = getLocales()[0];
  return CURRENCIES.find((code) => code === currencyCode) ?? currencyOfRegion(deviceRegion());
}

export const deviceTimeZone = () => getCalendars()[0].timeZone;

export function deviceConventions(language: Language): Conventions {
  const { uses24hourClock, firstWeekday } = getCalendars()[0];
  const region = deviceRegion();
  // Phones count from Sunday, browsers from Monday.
  const fromMonday = firstWeekday && (Platform.OS === 'web' ? firstWeekday : firstWeekday - 1 || 7);
  return {
    locale: region ? `${language}-${region}` : language,
    uses24HourClock: uses24hourClock ?? undefined,
    firstWeekday: fromMonday ?? (SUNDAY_FIRST_REGIONS.includes(region ?? '') ? 7 : 1),
  };
}
