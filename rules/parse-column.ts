import { LIMITS } from '@/constants/limits';
import type { PropertyOption, PropertyType, PropertyValue } from '@/types/database';
import type { Day } from '@/types/primitives';

import { parseLink } from './links';
import { type DateOrder, parseDate } from './parse-date';
import { parseNumber } from './parse-number';
import { addOptions, findOptionIds, hasOptions, splitOptionNames } from './property-options';
import { foldText } from './text';
import type { DecimalMark } from './typed-number';

export type ColumnFormat = {
  type: PropertyType;
  decimalMark: DecimalMark;
  /** Undefined rejects dates whose day and month could be swapped. */
  dateOrder: DateOrder | undefined;
};

export type ParsedColumn = {
  options: PropertyOption[];
  /** One per input text. Undefined where the text is blank or rejected. */
  values: (PropertyValue | undefined)[];
  /** Indexes of the texts that the type cannot hold without loss. */
  rejectedIndexes: number[];
};

const TRUE_WORDS = new Set('yes true ja wahr si vero verdadero x ✓ ✔ 1'.split(' '));
const FALSE_WORDS = new Set('no false nein falsch falso 0'.split(' '));
// A leading zero or plus sign marks an identifier, such as 007 or a phone number.
const IDENTIFIER = /^(0\d|\+[\d\s]+$)/;

function parseCheckbox(text: string): boolean | undefined {
  const word = foldText(text);
  if (TRUE_WORDS.has(word)) return true;
  return FALSE_WORDS.has(word) ? false : undefined;
}

export function isAmbiguousDate(text: string): boolean {
  const [dayFirst, monthFirst] = [parseDate(text, 'dayFirst'), parseDate(text, 'monthFirst')];
  return dayFirst !== undefined && monthFirst !== undefined && dayFirst !== monthFirst;
}

function parseUnambiguousDate(text: string): Day | undefined {
  return isAmbiguousDate(text)
    ? undefined
    : (parseDate(text, 'dayFirst') ?? parseDate(text, 'monthFirst'));
}

/** Parses non-blank `input` for a type without options. Returns undefined if it does not fit. */
export function parseScalar(
  input: string,
  { type, decimalMark, dateOrder }: ColumnFormat,
): PropertyValue | undefined {
  if (input.length > LIMITS.textLength) return undefined;
  const text = input.trim();
  switch (type) {
    case 'number':
      return IDENTIFIER.test(text) ? undefined : parseNumber(text, decimalMark).value;
    case 'date':
      return dateOrder ? parseDate(text, dateOrder) : parseUnambiguousDate(text);
    case 'checkbox':
      return parseCheckbox(text);
    case 'url':
      return parseLink(text) === undefined ? undefined : text;
    default:
      return text;
  }
}

/** Returns the order that parses more of `texts`, or undefined if both do and they disagree. */
export function detectDateOrder(texts: readonly string[]): DateOrder | undefined {
  let dayFirstScore = 0;
  let hasAmbiguousDate = false;
  for (const text of new Set(texts)) {
    const [dayFirst, monthFirst] = [parseDate(text, 'dayFirst'), parseDate(text, 'monthFirst')];
    if (dayFirst === monthFirst) continue;
    if (!monthFirst) dayFirstScore++;
    else if (!dayFirst) dayFirstScore--;
    else hasAmbiguousDate = true;
  }
  if (dayFirstScore === 0 && hasAmbiguousDate) return undefined;
  return dayFirstScore < 0 ? 'monthFirst' : 'dayFirst';
}

/** Parses `texts` as values of `format.type`, extending `initialOptions` as needed. */
export function parseColumn(
  texts: readonly string[],
  format: ColumnFormat,
  createId: () => string,
  initialOptions: PropertyOption[] = [],
): ParsedColumn {
  const column: ParsedColumn = { options: initialOptions, values: [], rejectedIndexes: [] };

  function parseText(text: string): PropertyValue | undefined {
    if (!hasOptions(format.type)) return parseScalar(text, format);
    const names = splitOptionNames(text, format.type);
    const options = addOptions(column.options, names, createId).value;
    if (!options || names.length === 0) return undefined;
    column.options = options;
    const ids = findOptionIds(options, names);
    return format.type === 'tags' ? ids : ids[0];
  }

  for (const [index, text] of texts.entries()) {
    const isBlank = text.trim() === '';
    const value = isBlank ? undefined : parseText(text);
    column.values.push(value);
    if (!isBlank && value === undefined) column.rejectedIndexes.push(index);
  }
  return column;
}
