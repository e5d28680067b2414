import { parseNumber } from '@/rules/parse-number';
import type { DecimalMark } from '@/rules/typed-number';

const UNIT = /(?:US|CA|AU|MX)?[$£¥₠-₿]|%|\b(?:USD|EUR|GBP|CHF|CAD|AUD|MXN)\b/;
// 1.234 and 1,234 are valid with either decimal mark.
const AMBIGUOUS_NUMBER = /^[-−]?[1-9]\d{0,2}[.,]\d{3}$/;

/** Returns the currency or percent sign of the first text that has one. */
export function findUnit(texts: readonly string[]): string | undefined {
  return texts.find((text) => UNIT.test(text))?.match(UNIT)?.[0];
}

/** Removes `unit`, and rewrites the accounting forms "(12.50)" and "12.50-" as negative numbers. */
export function normalizeNumberText(text: string, unit: string | undefined): string {
  const withoutUnit = text.replace(unit ?? '', '').trim() || text;
  return withoutUnit.replace(/^\((.+)\)$|^(.+)-$/, '-$1$2');
}

/** Returns the decimal mark that `numberTexts` prove, or undefined if none does. */
export function detectDecimalMark(numberTexts: readonly string[]): DecimalMark | undefined {
  for (const text of numberTexts) {
    const mark = /([.,])\d*$/.exec(text)?.[1];
    if (!mark || AMBIGUOUS_NUMBER.test(text) || parseNumber(text, '.').problem) continue;
    // A mark that repeats is the thousands separator.
    const isDecimal = text.indexOf(mark) === text.lastIndexOf(mark);
    return (mark === ',') === isDecimal ? ',' : '.';
  }
  return undefined;
}

export function findAmbiguousNumber(numberTexts: readonly string[]): string | undefined {
  return numberTexts.find((text) => AMBIGUOUS_NUMBER.test(text));
}
