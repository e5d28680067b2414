import { sum } from '@/rules/numbers';
import { parseDate } from '@/rules/parse-date';
import { parseNumber } from '@/rules/parse-number';
import type { DecimalMark } from '@/rules/typed-number';

import { findUnit, normalizeNumberText } from './detect-numbers';

const SAMPLE_ROW_COUNT = 30;
const TOTAL_LABEL = /^\s*((grand )?total[es]?|sum(me|a)?|gesamt(summe)?):?\s*$/i;

export const isFilledCell = (cell: string) => cell.trim() !== '';

const countFilledCells = (row: readonly string[]) => row.filter(isFilledCell).length;
const isDateCell = (cell = '') =>
  (parseDate(cell, 'dayFirst') ?? parseDate(cell, 'monthFirst')) !== undefined;
const isDecimalCell = (cell = '') => /^-?\d+[.,]\d+$/.test(cell.trim());

/** Whether `row` cannot be a header. Years are allowed, because they often name columns. */
function hasDataCell(row: readonly string[]): boolean {
  return row.some(
    (cell) => isDateCell(cell) || isDecimalCell(cell) || /^(\d{1,3}|\d{5,})$/.test(cell.trim()),
  );
}

function isPreambleRow(rows: readonly string[][], index: number, width: number): boolean {
  const [row = [], nextRow = [], followingRow = []] = rows.slice(index);
  const filledCount = countFilledCells(row);
  const isLabeledValue = filledCount === 2 && width > 2 && /:\s*$/.test(row[0] ?? '');
  const isGroupHeader =
    filledCount < width &&
    countFilledCells(nextRow) === width &&
    !hasDataCell(nextRow) &&
    hasDataCell(followingRow);
  return filledCount === 1 || row.length <= width / 2 || isLabeledValue || isGroupHeader;
}

/** Counts the title, metadata and column group rows above the header. */
function countPreambleRows(rows: readonly string[][]): number {
  const sample = rows.slice(0, SAMPLE_ROW_COUNT);
  const width = Math.max(...sample.map(countFilledCells));
  const headerIndex = sample.findIndex((_, index) => !isPreambleRow(sample, index, width));
  const header = sample[headerIndex];
  // Otherwise the first row is itself the header, with empty names.
  return header && !hasDataCell(header) ? headerIndex : 0;
}

function isColumnTotaled(
  rows: readonly string[][],
  columnIndex: number,
  decimalMark: DecimalMark,
): boolean {
  const amounts = rows.map((row) => {
    const cell = row[columnIndex] ?? '';
    return parseNumber(normalizeNumberText(cell, findUnit([cell])), decimalMark).value ?? 0;
  });
  const columnTotal = sum(amounts.slice(0, -1));
  return columnTotal !== 0 && Math.abs((amounts.at(-1) ?? 0) - columnTotal) < 0.005;
}

/** Importing a spreadsheet's own total as an entry would double the table's total. */
function endsWithTotalRow(rows: readonly string[][]): boolean {
  const lastRow = rows.at(-1) ?? [];
  if (!TOTAL_LABEL.test(lastRow.find(isFilledCell) ?? '')) return false;
  // The file's decimal mark is not known yet, so the sum may hold under either.
  return lastRow.some(
    (_, index) => isColumnTotaled(rows, index, '.') || isColumnTotaled(rows, index, ','),
  );
}

export function classifyRows(rows: readonly string[][]) {
  const preambleCount = countPreambleRows(rows);
  const [firstRow = [], secondRow = []] = rows.slice(preambleCount, preambleCount + 2);
  const isHeaderMissing = firstRow.some((cell, index) =>
    [isDateCell, isDecimalCell].some((matches) => matches(cell) && matches(secondRow[index])),
  );
  const bodyRows = rows.slice(isHeaderMissing ? preambleCount : preambleCount + 1);
  const dataRowCount = endsWithTotalRow(bodyRows) ? bodyRows.length - 1 : bodyRows.length;
  return {
    header: isHeaderMissing ? [] : firstRow,
    dataRows: bodyRows.slice(0, dataRowCount),
    skippedRows: [...rows.slice(0, preambleCount), ...bodyRows.slice(dataRowCount)],
  };
}
