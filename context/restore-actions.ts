import type { BackupStore } from '@/api/backup-store';
import { pickFile } from '@/device/file-picker';
import { deleteCachedFiles } from '@/device/file-sharing';
import { deleteImage, listImages, writeImage } from '@/device/image-files';
import {
  assertBackupSize,
  parseBackup,
  validateBackup,
  type ValidatedBackup,
} from '@/formats/backup';
import { unpackArchive } from '@/formats/backup-archive';
import { ProblemError } from '@/rules/problem-error';

import { resetBackupStatus, updateBackupStatus } from './backup-status-store';
import { enqueueMaintenanceTask } from './orphan-cleanup';
import { hideToast } from './prompt-store';
import { deleteQuarantinedDocuments, replaceAllRecords } from './storage/bulk';

/** Resolves to undefined if the user cancels the file picker. */
export async function loadBackupFromFile(): Promise<ValidatedBackup | undefined> {
  const file = await pickFile();
  if (!file) return undefined;
  assertBackupSize(file.byteCount);
  return validateBackup(await unpackArchive(await file.readBytes()));
}

export async function loadBackupFromStore(backupStore: BackupStore): Promise<ValidatedBackup> {
  const status = await backupStore.status();
  if (status !== 'ready') throw new ProblemError(`backup.failures.${status}`);
  const json = await backupStore.download();
  if (json === null) throw new ProblemError('backup.problems.none');
  return validateBackup(parseBackup(json));
}

/** Atomic: images are only added until the records are switched, and removed after that. */
export function restoreBackup({ createdAt, documents, images }: ValidatedBackup): Promise<void> {
  return enqueueMaintenanceTask(async () => {
    // File names contain a random id, so an existing file has the same content.
    const existingFileNames = await listImages();
    for (const [fileName, base64] of Object.entries(images)) {
      if (!existingFileNames.includes(fileName)) await writeImage(fileName, base64);
    }
    await replaceAllRecords(documents);
    // The restore has succeeded, and none of these steps may report it as failed.
    await Promise.allSettled([
      resetBackupStatus().then(() => updateBackupStatus({ restoredCreatedAt: createdAt })),
      ...existingFileNames.filter((fileName) => !images[fileName]).map(deleteImage),
    ]);
  });
}

/** Keeps the premium unlock and any backup outside the app. */
export function eraseAllData(): Promise<void> {
  return enqueueMaintenanceTask(async () => {
    await resetBackupStatus();
    await replaceAllRecords([]);
    await deleteQuarantinedDocuments();
    for (const fileName of await listImages()) await deleteImage(fileName);
    deleteCachedFiles();
    // A pending Undo would restore an erased record.
    hideToast();
  });
}
