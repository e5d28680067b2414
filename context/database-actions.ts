import { LIMITS } from '@/constants/limits';
import { newId } from '@/device/ids';
import { moveItem, setRecordValue, updateRecordValue } from '@/rules/lists';
import type { Database, DatabaseView } from '@/types/database';

import { databasesStore, selectDatabaseList } from './database-stores';
import { deleteDatabaseContents } from './orphan-cleanup';
import { projectsStore, unlinkDatabase } from './projects-store';
import { flushSaves } from './storage/save-queue';

export type NewDatabase = Pick<Database, 'name' | 'icon' | 'properties'>;

const listDatabases = () => selectDatabaseList(databasesStore.getState().data);

export const isDatabaseLimitReached = () => listDatabases().length >= LIMITS.databases;

export function createDatabase(fields: NewDatabase, id = newId()): string {
  const order = (listDatabases().at(-1)?.order ?? -1) + 1;
  const database: Database = {
    ...fields,
    id,
    order,
    createdAt: Date.now(),
    view: { layout: 'table', filters: {} },
  };
  databasesStore.update((databases) => ({ ...databases, [id]: database }));
  return id;
}

export function updateDatabase(
  id: string,
  getChanges: (database: Database) => Partial<Database>,
): void {
  databasesStore.update((databases) => updateRecordValue(databases, id, getChanges));
}

export function updateView(databaseId: string, changes: Partial<DatabaseView>): void {
  updateDatabase(databaseId, ({ view }) => ({ view: { ...view, ...changes } }));
}

export function moveDatabase(fromIndex: number, toIndex: number): void {
  const reordered = moveItem(listDatabases(), fromIndex, toIndex);
  databasesStore.update(() =>
    Object.fromEntries(
      reordered.map((database, order) => [
        database.id,
        database.order === order ? database : { ...database, order },
      ]),
    ),
  );
}

/** If the contents cannot be deleted now, `deleteOrphanedData` deletes them on a later launch. */
export async function deleteDatabase(id: string): Promise<void> {
  databasesStore.update((databases) => setRecordValue(databases, id, undefined));
  if (await projectsStore.load()) unlinkDatabase(id);
  if (await flushSaves()) await deleteDatabaseContents(id).catch(() => {});
}
