import Papa from 'papaparse';

import { BYTES_PER_MEGABYTE, LIMITS } from '@/constants/limits';
import { i18n } from '@/i18n';
import { ProblemError } from '@/rules/problem-error';
import { truncateText } from '@/rules/text';

import { classifyRows, isFilledCell } from './classify-rows';
import { unescapeFormula } from './formula-escape';

export type CsvTable = {
  delimiter: string;
  /** Column names are unique and non-empty. Every column has one text per data row. */
  columns: { name: string; texts: string[] }[];
  rowCount: number;
  /** The lines above the header and any final total, which are not imported. */
  skippedLines: string[];
};

// In order of preference: a comma is the likeliest to occur inside a value.
const DELIMITERS = ['\t', ';', ','];
const SAMPLE_ROW_COUNT = 50;
const SEPARATOR_DIRECTIVE = /^sep=(.)\n/i;

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ProblemError('csv.problems.encoding');
  }
}

/** Papa Parse's own detection fails on a title line, and on short files with decimal commas. */
function scoreDelimiter(text: string, delimiter: string): number {
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter,
    preview: SAMPLE_ROW_COUNT,
    skipEmptyLines: 'greedy',
  });
  const splitRows = data.filter((row) => row.length > 1);
  const [firstSplitRow] = splitRows;
  // In a single-column file, "1,5" and "Smith, John" are values.
  const isPunctuation =
    firstSplitRow !== data[0] &&
    firstSplitRow?.length === 2 &&
    /^[ \d]/.test(firstSplitRow[1] ?? '');
  const isRare = firstSplitRow !== data[0] && splitRows.length < data.length / 3;
  return (isPunctuation &&
    data[0]?.length === 1 &&
    splitRows.every(({ length }) => length === 2)) ||
    isRare
    ? 0
    : splitRows.length - errors.length / 2;
}

function detectDelimiter(text: string): string {
  const scores = DELIMITERS.map((delimiter) => scoreDelimiter(text, delimiter));
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

function parseRows(text: string, delimiter: string): string[][] {
  const {
    data,
    errors: [error],
  } = Papa.parse<string[]>(text, {
    delimiter,
    skipEmptyLines: 'greedy',
    transform: unescapeFormula,
  });
  // An unbalanced quote would merge the following rows into one cell.
  if (error)
    throw new ProblemError('csv.problems.quotes', {
      line: text.slice(0, error.index).split('\n').length,
    });
  return data;
}

function createUniqueName(header: string, index: number, usedNames: readonly string[]): string {
  const baseName =
    header.replace(/\s+/g, ' ').trim() || i18n.t('csv.column', { number: index + 1 });
  let name = truncateText(baseName, LIMITS.nameLength);
  for (let copyNumber = 2; usedNames.includes(name); copyNumber++)
    name = `${truncateText(baseName, LIMITS.nameLength - 3)} ${copyNumber}`;
  return name;
}

export function assertCsvSize(byteCount: number): void {
  if (byteCount > LIMITS.csvMegabytes * BYTES_PER_MEGABYTE)
    throw new ProblemError('csv.problems.tooLarge');
}

/** Throws a `ProblemError` if the file cannot be read completely. */
export function readCsv(bytes: Uint8Array): CsvTable {
  const text = decodeUtf8(bytes).replace(/\r\r\n|\r\n?/g, '\n');
  // UTF-16 without a byte order mark decodes as UTF-8 with NUL characters.
  if (text.includes('\0')) throw new ProblemError('csv.problems.encoding');
  if (/^[\s,;"]*$/.test(text)) throw new ProblemError('csv.problems.empty');
  const delimiter = SEPARATOR_DIRECTIVE.exec(text)?.[1] ?? detectDelimiter(text);
  const { header, dataRows, skippedRows } = classifyRows(
    parseRows(text.replace(SEPARATOR_DIRECTIVE, '\n'), delimiter),
  );
  if (dataRows.length > LIMITS.entries) throw new ProblemError('databases.problems.tooManyEntries');

  const columns: CsvTable['columns'] = [];
  const width = [header, ...dataRows].reduce(
    (max, row) => Math.max(max, row.findLastIndex(isFilledCell) + 1),
    0,
  );
  if (width > LIMITS.properties + 1) throw new ProblemError('databases.problems.tooManyProperties');
  for (let index = 0; index < width; index++) {
    const texts = dataRows.map((row) => row[index] ?? '');
    const headerText = header[index] ?? '';
    if (!isFilledCell(headerText) && !texts.some(isFilledCell)) continue;
    columns.push({
      name: createUniqueName(
        headerText,
        index,
        columns.map(({ name }) => name),
      ),
      texts,
    });
  }
  if (columns.length === 0) throw new ProblemError('csv.problems.empty');
  return {
    delimiter,
    columns,
    rowCount: dataRows.length,
    skippedLines: skippedRows.map((row) => row.filter(isFilledCell).join(' ')),
  };
}
