import { LIMITS } from '@/constants/limits';
import { pickFile } from '@/device/file-picker';
import { shareFile } from '@/device/file-sharing';
import { newId } from '@/device/ids';
import { createTimeSlicer } from '@/device/time-slicer';
import { buildImport, type ImportedRow } from '@/formats/csv/build-import';
import { detectColumns, type ImportPlan } from '@/formats/csv/detect-columns';
import { assertCsvSize, readCsv } from '@/formats/csv/read-csv';
import { writeCsv } from '@/formats/csv/write-csv';
import { i18n } from '@/i18n';
import { listEntries } from '@/rules/entry-shards';
import { ProblemError } from '@/rules/problem-error';
import { createFileName, truncateText } from '@/rules/text';
import { PAGE_KIND } from '@/types/block';
import type { Database, Entry } from '@/types/database';

import { createDatabase, isDatabaseLimitReached } from './database-actions';
import { getEntriesStore, getPageName } from './database-stores';
import { DEFAULT_DATABASE_ICON } from './database-templates';
import { addEntries, buildEntry } from './entry-actions';
import { useLocale } from './locale-store';
import { deleteDatabaseContents } from './orphan-cleanup';
import { flushSaves, queueSave } from './storage/save-queue';

export type CsvImport = { name: string; plan: ImportPlan };

const SAVE_BATCH_SIZE = 500;

/** Resolves to undefined if the user cancels the file picker. */
export async function pickCsvFile(): Promise<CsvImport | undefined> {
  if (isDatabaseLimitReached()) throw new ProblemError('databases.problems.tooManyDatabases');
  const file = await pickFile();
  if (!file) return undefined;
  assertCsvSize(file.byteCount);
  // Notion appends a 32-digit id to the file name.
  const baseName = file.name.replace(/( [\da-f]{32}(_all)?)?\.\w+$/, '').trim();
  return {
    name: truncateText(baseName, LIMITS.nameLength) || i18n.t('databases.untitled'),
    plan: detectColumns(readCsv(await file.readBytes()), useLocale.getState().format.decimalMark()),
  };
}

function queueRow(databaseId: string, { title, values, blocks }: ImportedRow): Entry {
  const entry = buildEntry(title, values);
  if (blocks.length > 0)
    queueSave(PAGE_KIND, getPageName({ databaseId, entryId: entry.id }), blocks);
  return entry;
}

/**
 * Stores the rows first and the database last, so an interrupted import never shows a partial
 * table. `onProgress` receives values from 0 to 1. Resolves to the id of the new database.
 */
export async function importCsv(
  { name, plan }: CsvImport,
  onProgress: (progress: number) => void,
): Promise<string> {
  const { properties, rows } = await buildImport(plan, newId, (progress) =>
    onProgress(progress / 2),
  );
  const databaseId = newId();
  const yieldToEventLoop = createTimeSlicer();
  await getEntriesStore(databaseId).load();

  for (let start = 0; start < rows.length; start += SAVE_BATCH_SIZE) {
    onProgress((1 + start / rows.length) / 2);
    await yieldToEventLoop();
    addEntries(
      databaseId,
      rows.slice(start, start + SAVE_BATCH_SIZE).map((row) => queueRow(databaseId, row)),
    );
    if (!(await flushSaves())) {
      await deleteDatabaseContents(databaseId);
      throw new ProblemError('csv.problems.notSaved');
    }
  }
  return createDatabase({ name, icon: DEFAULT_DATABASE_ICON, properties }, databaseId);
}

export function exportCsv({ id, name, properties }: Database): Promise<void> {
  const entries = listEntries(getEntriesStore(id).getState().data);
  return shareFile(
    createFileName(name, 'csv'),
    writeCsv(properties, entries, useLocale.getState().format),
    'text/csv',
  );
}
