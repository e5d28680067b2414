import { LIMITS } from '@/constants/limits';

import { CURRENCIES, minorDigits, minorPerUnit } from './currency';
import { type Reading, typedSchema } from './form-schema';
import { type DecimalMark, readDigits } from './typed-number';

export type AmountContext = { currency: string; decimalMark: DecimalMark };

const LONGEST_AMOUNT = 60;
const UNIT = `(?:US|CA|AU|NZ|MX|HK|JP|CN|[ACRS])?[$¢£¥₠-₿]|euros?|dollars?|pesos?|s?fr\\.?|kr\\.?|zł|${CURRENCIES.join('|')}`;
const CURRENCY_AT_EITHER_END = new RegExp(`^(?:${UNIT})\\s*|\\s*(?:${UNIT})$`, 'gi');
const NO_CENTS_DASH = /[.,][-–—]+$/;
const THOUSANDS_SUFFIX = /\s*k$/i;

/** Reads money into minor units as people type it: 4.250,50, 4,250.50, 4'250.–, €60.000 or 60k. */
export function readAmount(
  typed: string,
  { currency, decimalMark }: AmountContext,
): Reading<number> {
  const trimmed = typed.trim();
  if (!trimmed) return { problem: 'problems.amountEmpty' };
  if (trimmed.length > LONGEST_AMOUNT) return { problem: 'problems.amountUnreadable' };

  const text = trimmed
    .replaceAll('´', "'")
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u202a-\u202e]/g, '')
    .replace(CURRENCY_AT_EITHER_END, '')
    .replace(NO_CENTS_DASH, '');
  if (/^[-−–].*\d/.test(text)) return { problem: 'problems.amountNotPositive' };

  const inThousands = THOUSANDS_SUFFIX.test(text);
  const places = minorDigits(currency) + (inThousands ? 3 : 0);
  const digits = readDigits(
    text.replace(THOUSANDS_SUFFIX, ''),
    places >= 3 ? decimalMark : undefined,
  );
  if (!digits) return { problem: 'problems.amountUnreadable' };

  const decimals = /^00?$/.test(digits.decimals) ? '' : digits.decimals;
  if (decimals.length > places) return { problem: 'problems.amountDecimals' };

  const minor = Number(digits.whole + decimals.padEnd(places, '0'));
  if (minor === 0) return { problem: 'problems.amountNotPositive' };
  if (minor > LIMITS.amount * minorPerUnit(currency)) return { problem: 'problems.amountTooLarge' };
  return { value: minor };
}

export const amountSchema = (context: AmountContext) =>
  typedSchema((typed) => readAmount(typed, context));
