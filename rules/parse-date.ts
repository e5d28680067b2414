import type { Day } from '@/types/primitives';

import { dayOf, daysInMonth } from './days';
import { foldText } from './text';

export type DateOrder = 'dayFirst' | 'monthFirst';

// English, German, Italian and Spanish, as `foldText` normalizes them.
const MONTH_NAMES = [
  'january januar janner gennaio enero',
  'february februar febbraio febrero',
  'march marz mrz marzo',
  'april aprile abril',
  'may mai maggio mayo',
  'june juni giugno junio',
  'july juli luglio julio',
  'august agosto',
  'september settembre septiembre',
  'october oktober ottobre octubre',
  'november novembre noviembre',
  'december dezember dicembre diciembre',
].map((names) => names.split(' '));

const MAX_DATE_LENGTH = 40;
// Excel's cutoff: two-digit years below 50 belong to the 2000s.
const TWO_DIGIT_YEAR_CUTOFF = 50;

const MIDNIGHT_SUFFIX = /[ t]0?0:00(:00)?$/;
const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/;
// A two-digit year requires padding, which tells 10.03.27 from the version number 1.2.10.
const DOTTED = /^(\d\d?)\. ?(\d\d?)\. ?(\d{4})$/;
const DOTTED_SHORT_YEAR = /^(\d\d)\.(\d\d)\.(\d\d)$/;
const SLASHED = /^(\d\d?)[-/](\d\d?)[-/](\d{4}|\d\d)$/;
const MONTH_NAME_FIRST = /^([a-z]{3,})\.? (\d\d?)(?:st|nd|rd|th)?,? (\d{4})$/;
const MONTH_NAME_SECOND =
  /^(\d\d?)(?:st|nd|rd|th|\.)?[ -](?:de )?([a-z]{3,})[.,]?[ -](?:de )?(\d{4}|\d\d)$/;

function parseMonth(text: string): number {
  return (
    Number(text) ||
    MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(text))) + 1
  );
}

function parseYear(text: string): number {
  const year = Number(text);
  if (text.length === 4) return year;
  return year + (year < TWO_DIGIT_YEAR_CUTOFF ? 2000 : 1900);
}

function buildDay(yearText = '', monthText = '', dateText = ''): Day | undefined {
  const [year, month, date] = [parseYear(yearText), parseMonth(monthText), Number(dateText)];
  const isValid =
    year >= 1000 && month >= 1 && month <= 12 && date >= 1 && date <= daysInMonth(year, month);
  return isValid ? dayOf(year, month, date) : undefined;
}

/** Parses a date without a time of day. `order` applies only to forms such as `03/10/2027`. */
export function parseDate(input: string, order: DateOrder): Day | undefined {
  if (input.length > MAX_DATE_LENGTH) return undefined;
  const text = foldText(input).trim().replace(/\s+/g, ' ').replace(MIDNIGHT_SUFFIX, '');

  const yearFirst = YEAR_FIRST.exec(text);
  if (yearFirst) return buildDay(yearFirst[1], yearFirst[2], yearFirst[3]);

  const monthFirst =
    MONTH_NAME_FIRST.exec(text) ?? (order === 'monthFirst' ? SLASHED.exec(text) : null);
  if (monthFirst) return buildDay(monthFirst[3], monthFirst[1], monthFirst[2]);

  const dayFirst =
    DOTTED.exec(text) ??
    DOTTED_SHORT_YEAR.exec(text) ??
    SLASHED.exec(text) ??
    MONTH_NAME_SECOND.exec(text);
  return dayFirst ? buildDay(dayFirst[3], dayFirst[2], dayFirst[1]) : undefined;
}
