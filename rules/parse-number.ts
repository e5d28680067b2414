import { LIMITS } from '@/constants/limits';

import type { Reading } from './form-schema';
import { type DecimalMark, readDigits } from './typed-number';

const SIGN = /^[-+−–]\s*/;

/** Parses a signed number. `decimalMark` only resolves ambiguous input such as `1.234`. */
export function parseNumber(input: string, decimalMark: DecimalMark): Reading<number> {
  const text = input.normalize('NFKC').trim();
  const digits =
    text.length <= 4 * LIMITS.numberDigits
      ? readDigits(text.replace(SIGN, ''), decimalMark)
      : undefined;
  if (!digits) return { problem: 'databases.problems.number' };
  const digitCount =
    digits.whole.replace(/^0+/, '').length + digits.decimals.replace(/0+$/, '').length;
  if (digitCount > LIMITS.numberDigits) return { problem: 'databases.problems.numberDigits' };
  const magnitude = Number(`${digits.whole}.${digits.decimals}`);
  return { value: /^[-−–]/.test(text) && magnitude > 0 ? -magnitude : magnitude };
}

/** Formats `value` with no grouping and no exponent, as the inverse of `parseNumber`. */
export function stringifyNumber(value: number, decimalMark: DecimalMark): string {
  const text = String(value).includes('e-')
    ? value.toFixed(LIMITS.numberDigits).replace(/0+$/, '')
    : String(value);
  return text.replace('.', decimalMark);
}

export function countDecimals(value: number): number {
  return stringifyNumber(value, '.').split('.')[1]?.length ?? 0;
}
