import { CURRENCIES_BY_DIGITS, SHARED_CURRENCY_REGIONS } from '@/constants/currencies';

export const CURRENCIES = Object.values(CURRENCIES_BY_DIGITS).flat().sort();

export function minorDigits(currency: string): number {
  if (CURRENCIES_BY_DIGITS[0].includes(currency)) return 0;
  return CURRENCIES_BY_DIGITS[3].includes(currency) ? 3 : 2;
}

export function minorPerUnit(currency: string): number {
  return 10 ** minorDigits(currency);
}

/** The same typed number in another currency's minor units: 4.00 stays 4. Never zero. */
export function relabelMinor(minor: number, from: string, to: string): number {
  return Math.max(1, Math.round((minor * minorPerUnit(to)) / minorPerUnit(from)));
}

export function currencyOfRegion(region: string | undefined): string {
  if (!region) return 'USD';
  const shared = Object.entries(SHARED_CURRENCY_REGIONS).find(([, regions]) =>
    regions.includes(region),
  );
  return shared?.[0] ?? CURRENCIES.find((code) => code.startsWith(region)) ?? 'USD';
}
