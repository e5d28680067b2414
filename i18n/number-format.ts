import { LIMITS } from '@/constants/limits';
import { minorDigits } from '@/rules/currency';
import { clamp } from '@/rules/numbers';
import { countDecimals } from '@/rules/parse-number';
import type { DecimalMark } from '@/rules/typed-number';

export function createNumberFormat(locale: string) {
  const formatters = new Map<string, Intl.NumberFormat>();

  function write(value: number, min: number, max: number, unit?: string): string {
    const key = `${min} ${max} ${unit}`;
    let formatter = formatters.get(key);
    if (!formatter) {
      formatter = new Intl.NumberFormat(`${locale}-u-nu-latn`, {
        minimumFractionDigits: min,
        maximumFractionDigits: max,
        ...(unit === '%' ? { style: 'percent' } : unit && { style: 'currency', currency: unit }),
      });
      formatters.set(key, formatter);
    }
    return formatter.format(value);
  }

  return {
    number: (value: number, maxDecimals = 0) => write(value, 0, maxDecimals),

    /** Keeps every decimal of `value`, padded with zeros to `minDecimals`. */
    formatDecimal: (value: number, minDecimals = 0) =>
      write(value, minDecimals, clamp(countDecimals(value), minDecimals, LIMITS.numberDigits)),

    /** A share from 0 to 1. It shows 100 % only when it is whole. */
    percent(share: number, decimals = 0): string {
      const shown = share < 1 ? Math.min(share, 1 - 10 ** -(decimals + 2)) : share;
      return write(shown, decimals, decimals, '%');
    },

    /** `extraDigits` is how many digits the amount carries beyond the minor unit. */
    money(minor: number, currency: string, extraDigits = 0): string {
      const digits = minorDigits(currency) + extraDigits;
      return write(minor / 10 ** digits, digits, digits, currency);
    },

    /** Whole currency units, without decimals. */
    wholeMoney: (units: number, currency: string) => write(units, 0, 0, currency),

    /** An amount as it is put back into a field for editing. */
    typedMoney(minor: number, currency: string): string {
      const digits = minorDigits(currency);
      return write(minor / 10 ** digits, minor % 10 ** digits === 0 ? 0 : digits, digits);
    },

    decimalMark: (): DecimalMark => (write(0.5, 1, 1).includes(',') ? ',' : '.'),
  };
}
