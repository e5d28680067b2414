import { LIMITS } from '@/constants/limits';
import { createTimeSlicer } from '@/device/time-slicer';
import { findPageProblem } from '@/rules/block-editing';
import { ProblemError } from '@/rules/problem-error';
import { isBlankValue } from '@/rules/property-values';
import { truncateText } from '@/rules/text';
import type { Block } from '@/types/block';
import type { Entry, Property } from '@/types/database';

import { isFilledCell } from './classify-rows';
import { type ImportColumn, type ImportPlan, parseImportColumn } from './detect-columns';

export type ImportedRow = Pick<Entry, 'title' | 'values'> & {
  /** Holds the full text of each cell that the title or a property could not. */
  blocks: Block[];
};

export type ImportedTable = { properties: Property[]; rows: ImportedRow[] };

/** Splits `text` into one block per line, and a line above the block limit into several. */
function createTextBlocks(text: string, createId: () => string): Block[] {
  const blocks: Block[] = [];
  for (const line of text.split('\n').filter(isFilledCell)) {
    const codePoints = [...line];
    // A code point has up to two UTF-16 code units.
    const chunkLength = line.length <= LIMITS.textLength ? line.length : LIMITS.textLength / 2;
    for (let start = 0; start < codePoints.length; start += chunkLength) {
      blocks.push({
        id: createId(),
        type: 'text',
        content: codePoints.slice(start, start + chunkLength).join(''),
      });
    }
  }
  return blocks;
}

function getPropertyName({ name, unit, format }: ImportColumn): string {
  if (format.type !== 'number' || !unit || name.includes(unit)) return name;
  const suffix = ` (${unit})`;
  return truncateText(name, LIMITS.nameLength - suffix.length) + suffix;
}

function createRow(titleText: string, createId: () => string): ImportedRow {
  const fullTitle = titleText.trim();
  const title = truncateText(fullTitle.replaceAll('\n', ' '), LIMITS.nameLength);
  return {
    title,
    values: {},
    blocks: title === fullTitle ? [] : createTextBlocks(fullTitle, createId),
  };
}

/** `onProgress` receives values from 0 to 1. */
export async function buildImport(
  { columns, titleIndex }: ImportPlan,
  createId: () => string,
  onProgress?: (progress: number) => void,
): Promise<ImportedTable> {
  const rows = (columns[titleIndex]?.texts ?? []).map((text) => createRow(text, createId));
  const properties: Property[] = [];
  const yieldToEventLoop = createTimeSlicer();

  for (const column of columns.toSpliced(titleIndex, 1)) {
    onProgress?.((properties.length + 1) / columns.length);
    await yieldToEventLoop();
    const { options, values, rejectedIndexes } = parseImportColumn(column, createId);
    const id = createId();
    properties.push({ id, name: getPropertyName(column), type: column.format.type, options });
    for (const [index, row] of rows.entries()) {
      const value = values[index];
      if (value !== undefined && !isBlankValue(value)) row.values[id] = value;
    }
    for (const index of rejectedIndexes) {
      const row = rows[index];
      if (row)
        row.blocks = row.blocks.concat(
          createTextBlocks(`${column.name}: ${column.texts[index]}`, createId),
        );
    }
  }

  const problem = rows.map(({ blocks }) => findPageProblem(blocks)).find(Boolean);
  if (problem) throw new ProblemError(problem);
  return { properties, rows };
}
