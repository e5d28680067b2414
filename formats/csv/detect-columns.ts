import { LIMITS } from '@/constants/limits';
import {
  type ColumnFormat,
  detectDateOrder,
  isAmbiguousDate,
  parseColumn,
  type ParsedColumn,
  parseScalar,
} from '@/rules/parse-column';
import type { DateOrder } from '@/rules/parse-date';
import { hasOptions, splitOptionNames } from '@/rules/property-options';
import { foldText } from '@/rules/text';
import type { DecimalMark } from '@/rules/typed-number';
import type { PropertyType } from '@/types/database';

import { isFilledCell } from './classify-rows';
import {
  detectDecimalMark,
  findAmbiguousNumber,
  findUnit,
  normalizeNumberText,
} from './detect-numbers';
import type { CsvTable } from './read-csv';

export type ImportColumn = {
  name: string;
  texts: string[];
  /** The currency or percent sign that is moved to the name if the column is imported as numbers. */
  unit: string | undefined;
  format: ColumnFormat;
  /** An example value, if the file does not prove the column's decimal mark. */
  ambiguousNumber: string | undefined;
  /** An example value, if the file does not prove the column's order of day and month. */
  ambiguousDate: string | undefined;
};

export type ImportPlan = Pick<CsvTable, 'rowCount' | 'skippedLines'> & {
  columns: ImportColumn[];
  titleIndex: number;
};

// Matched against folded column names, in the app's four languages.
const TITLE_NAME = /^(title|titel|titolo|titulo|name|nome|nombre)$/;
const STATUS_NAME = /^(status|stato|estado|stage|priori)/;
const TAGS_NAME = /^(tags|labels|etichette|etiquetas|schlagworter)/;

const MAX_GUESSED_OPTION_LENGTH = 30;
const MAX_GUESSED_STATUS_COUNT = 12;

/** Guesses status or tags from the column name, or from short values that repeat. */
function guessOptionType(name: string, texts: readonly string[]): PropertyType {
  const foldedName = foldText(name);
  const isNamedStatus = STATUS_NAME.test(foldedName);
  const isNamedTags = TAGS_NAME.test(foldedName);
  const type =
    isNamedTags || (!isNamedStatus && texts.some((text) => /,(?!\d)/.test(text)))
      ? 'tags'
      : 'status';
  const mentions = texts.flatMap((text) => splitOptionNames(text, type));
  const names = [...new Set(mentions)];
  const fitsWithin = (maxCount: number, maxLength: number) =>
    names.length <= maxCount &&
    names.every((option) => option.length <= maxLength && !option.includes('\n'));

  if (isNamedStatus || isNamedTags)
    return fitsWithin(LIMITS.options, LIMITS.nameLength) ? type : 'text';
  const isRepetitive = names.length <= mentions.length * (type === 'tags' ? 0.75 : 0.5);
  return isRepetitive &&
    fitsWithin(
      type === 'tags' ? LIMITS.options : MAX_GUESSED_STATUS_COUNT,
      MAX_GUESSED_OPTION_LENGTH,
    )
    ? type
    : 'text';
}

/** Returns the most specific type that holds every text without loss. */
function guessType(name: string, texts: readonly string[], unit: string | undefined): PropertyType {
  const distinctTexts = [...new Set(texts)].filter(isFilledCell);
  if (distinctTexts.length === 0) return 'text';
  const fitsType = (type: PropertyType, dateOrder?: DateOrder) =>
    distinctTexts.every(
      (text) =>
        parseScalar(type === 'number' ? normalizeNumberText(text, unit) : text, {
          type,
          decimalMark: '.',
          dateOrder,
        }) !== undefined,
    );

  if (fitsType('number')) return 'number';
  if (fitsType('checkbox')) return 'checkbox';
  if (fitsType('date', 'dayFirst') || fitsType('date', 'monthFirst')) return 'date';
  // A file name such as scan.pdf also parses as a link.
  if (fitsType('url') && distinctTexts.some((text) => /[/@]|^\s*www\./i.test(text))) return 'url';
  return guessOptionType(name, texts);
}

/** Prefers a column named like a title, then the first text column that has values. */
function findTitleIndex(columns: readonly ImportColumn[]): number {
  const namedIndex = columns.findIndex(({ name }) => TITLE_NAME.test(foldText(name)));
  const textIndex = columns.findIndex(
    ({ format: { type }, texts }, index) =>
      (type === 'text' || (index === 0 && hasOptions(type))) && texts.some(isFilledCell),
  );
  return namedIndex >= 0 ? namedIndex : Math.max(textIndex, 0);
}

/** Resolves ambiguous values from the same column, then from the other columns of the file. */
export function detectColumns(
  { delimiter, columns, rowCount, skippedLines }: CsvTable,
  localeDecimalMark: DecimalMark,
): ImportPlan {
  const guesses = columns.map(({ name, texts }) => {
    const unit = findUnit(texts);
    const numberTexts = texts.map((text) => normalizeNumberText(text, unit));
    return { name, texts, unit, numberTexts, type: guessType(name, texts, unit) };
  });
  const fileDecimalMark = detectDecimalMark(
    guesses.flatMap(({ type, numberTexts }) => (type === 'number' ? numberTexts : [])),
  );
  const fileDateTexts = guesses.flatMap(({ type, texts }) => (type === 'date' ? texts : []));
  const conventionalMarks: Record<string, DecimalMark> = { ';': ',', ',': '.' };

  const importColumns = guesses.map(({ type, numberTexts, ...column }): ImportColumn => {
    const provenMark = detectDecimalMark(numberTexts) ?? fileDecimalMark;
    const dateOrder =
      detectDateOrder(column.texts) ?? detectDateOrder([...column.texts, ...fileDateTexts]);
    return {
      ...column,
      format: {
        type,
        dateOrder,
        decimalMark: provenMark ?? conventionalMarks[delimiter] ?? localeDecimalMark,
      },
      ambiguousNumber: provenMark ? undefined : findAmbiguousNumber(numberTexts),
      ambiguousDate: dateOrder ? undefined : column.texts.find(isAmbiguousDate),
    };
  });
  return {
    rowCount,
    skippedLines,
    columns: importColumns,
    titleIndex: findTitleIndex(importColumns),
  };
}

export function needsDateOrder({ format, ambiguousDate }: ImportColumn): boolean {
  return format.type === 'date' && ambiguousDate !== undefined && format.dateOrder === undefined;
}

export function parseImportColumn(
  { texts, unit, format }: ImportColumn,
  createId: () => string,
): ParsedColumn {
  return parseColumn(
    format.type === 'number' ? texts.map((text) => normalizeNumberText(text, unit)) : texts,
    format,
    createId,
  );
}
