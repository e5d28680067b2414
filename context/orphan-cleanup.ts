import { deleteImage, listImages } from '@/device/image-files';
import { groupItems } from '@/rules/lists';
import { PAGE_KIND } from '@/types/block';
import { DATABASE_KIND, ENTRY_SHARD_KIND } from '@/types/database';

import { getImageOwner, getImagePageName } from './page-images';
import { deleteOwnedDocuments, listOwnerIds, listQuarantinedKeys } from './storage/bulk';
import { readStoredTexts } from './storage/documents';
import { flushSaves } from './storage/save-queue';
import { documentName, type Loadable, openStores } from './storage/saved-store';
import { createTaskQueue } from './task-queue';

export async function deleteDatabaseContents(databaseId: string): Promise<void> {
  for (const fileName of await listImages()) {
    if (getImageOwner(fileName).databaseId === databaseId) await deleteImage(fileName);
  }
  await deleteOwnedDocuments(PAGE_KIND, databaseId);
  await deleteOwnedDocuments(ENTRY_SHARD_KIND, databaseId);
}

const isLoaded = (storeName: string) =>
  (openStores.get(storeName)?.store as Loadable | undefined)?.getState().status === 'ready';

async function deleteOrphanedDatabases(): Promise<void> {
  const ownerIds = new Set([
    ...(await listOwnerIds(ENTRY_SHARD_KIND)),
    ...(await listOwnerIds(PAGE_KIND)),
  ]);
  const databaseIds = await listOwnerIds(DATABASE_KIND);
  for (const id of ownerIds) {
    // A loaded entry store without a database belongs to an import in progress.
    if (!databaseIds.has(id) && !isLoaded(documentName(ENTRY_SHARD_KIND, id)))
      await deleteDatabaseContents(id);
  }
}

async function deleteOrphanedImages(): Promise<void> {
  for (const [name, fileNames] of groupItems(await listImages(), getImagePageName)) {
    const pageText = (await readStoredTexts(PAGE_KIND, { name })).get(name) ?? '';
    // Undo can still restore the images of a page that was opened since launch.
    if (isLoaded(name)) continue;
    for (const fileName of fileNames) if (!pageText.includes(fileName)) await deleteImage(fileName);
  }
}

/** Serializes the operations that span documents and image files: cleanup, backup and restore. */
export const enqueueMaintenanceTask = createTaskQueue();

/** Deletes entries, pages and image files that nothing refers to. A failure only defers it. */
export function deleteOrphanedData(): Promise<void> {
  return enqueueMaintenanceTask(async () => {
    // Unsaved or quarantined documents may hold references that storage does not show.
    if (!(await flushSaves()) || (await listQuarantinedKeys()).length > 0) return;
    await deleteOrphanedDatabases();
    await deleteOrphanedImages();
  }).catch(() => {});
}
