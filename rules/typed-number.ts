export type DecimalMark = '.' | ',';

/** The digits on either side of a number's decimal mark. */
export type Digits = { whole: string; decimals: string };

// Threes, or the Indian 12,34,567, with one kind of separator throughout.
const GROUPED = /^[1-9]\d{0,2}([., ])\d{3}(?:\1\d{3})*$|^[1-9]\d?(?:,\d\d)+,\d{3}$/;

function wholeDigits(text: string): string | undefined {
  // Mexico marks millions with an apostrophe: 1'250,000.
  const evened = text.replace(/^(\d+) (?=\d{3}([.,])\d{3}$)/, '$1$2');
  return /^\d*$/.test(text) || GROUPED.test(evened) ? text.replace(/\D/g, '') : undefined;
}

/**
 * Reads an unsigned number written by any of the usual conventions. Only a lone mark before three
 * digits (1.234) can mean two things: it groups thousands unless it is `decimalMark`.
 */
export function readDigits(typed: string, decimalMark?: DecimalMark): Digits | undefined {
  const text = typed
    .replace(/[\s'’‘`´]+/g, ' ')
    .replace(/ ?([.,]) ?/g, '$1')
    .trim();
  if (!/\d/.test(text)) return undefined;

  const asWhole = wholeDigits(text);
  const [, before = '', mark, decimals = ''] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  const whole = mark && !before.includes(mark) ? wholeDigits(before) : undefined;

  if (whole !== undefined && (asWhole === undefined || mark === decimalMark))
    return { whole, decimals };
  return asWhole === undefined ? undefined : { whole: asWhole, decimals: '' };
}
