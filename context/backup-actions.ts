import type { BackupStore } from '@/api/backup-store';
import { shareFile } from '@/device/file-sharing';
import { newId } from '@/device/ids';
import { listImages, readImage } from '@/device/image-files';
import { buildBackup, parseBackup } from '@/formats/backup';
import { packArchive } from '@/formats/backup-archive';
import { i18n } from '@/i18n';
import { momentAt } from '@/rules/clock';
import { ProblemError } from '@/rules/problem-error';
import { createFileName } from '@/rules/text';
import type { Backup, BackupFailure } from '@/types/backup';

import { backupStatusStore, updateBackupStatus } from './backup-status-store';
import { enqueueMaintenanceTask } from './orphan-cleanup';
import { getImagePageName } from './page-images';
import { showToast } from './prompt-store';
import { readAllRecordTexts } from './storage/bulk';
import { useSaveStatus } from './storage/save-queue';
import { loadOrResetStore } from './storage/saved-store';
import { createTaskQueue } from './task-queue';

async function getInstallId(): Promise<string> {
  const { installId = newId() } = await loadOrResetStore(backupStatusStore);
  await updateBackupStatus({ installId });
  return installId;
}

async function createBackup() {
  const installId = await getInstallId();
  const texts = await readAllRecordTexts();
  const images: Backup['images'] = {};
  for (const fileName of await listImages()) {
    const isReferenced = texts.get(getImagePageName(fileName))?.includes(fileName);
    const base64 = isReferenced && (await readImage(fileName));
    if (base64) images[fileName] = base64;
  }
  return buildBackup(texts, { createdAt: Date.now(), installId, images });
}

/** Whether `backupStore` is empty, or holds a backup that this installation made or restored. */
async function canOverwrite(backupStore: BackupStore): Promise<boolean> {
  const { installId, restoredCreatedAt } = await loadOrResetStore(backupStatusStore);
  try {
    const json = await backupStore.download();
    if (json === null) return true;
    const stored = parseBackup(json);
    return stored.installId === installId || stored.createdAt === restoredCreatedAt;
  } catch (error) {
    if (error instanceof ProblemError) return false;
    throw error;
  }
}

async function uploadBackup(
  backupStore: BackupStore,
  isForced: boolean,
): Promise<BackupFailure | undefined> {
  const status = await backupStore.status();
  if (status !== 'ready') return status;
  const result = await enqueueMaintenanceTask(createBackup).catch(() => undefined);
  if (!result) return 'localError';
  // Checked after the snapshot, since an erase before it drops the ownership.
  if (!isForced && !(await canOverwrite(backupStore))) return 'conflict';
  if (!isForced && result.omittedCount > 0) return 'unreadable';
  await backupStore.upload(JSON.stringify(result.backup));
  return undefined;
}

const enqueueUpload = createTaskQueue();

/** Uploads a backup and records the outcome. `isForced` means that the user confirmed overwriting. */
export function runBackup(
  backupStore: BackupStore,
  isForced = false,
): Promise<BackupFailure | undefined> {
  return enqueueUpload(async () => {
    const { revision } = useSaveStatus.getState();
    const failure = await uploadBackup(backupStore, isForced).catch(() => 'unreachable' as const);
    const hasChanges = useSaveStatus.getState().revision !== revision;
    await updateBackupStatus(
      failure ? { failure } : { failure, hasChanges, lastBackupAt: Date.now() },
    );
    return failure;
  });
}

export async function shareBackupFile(): Promise<void> {
  const { backup, omittedCount } = await enqueueMaintenanceTask(createBackup);
  const fileName = createFileName(
    i18n.t('backup.fileName', { date: momentAt(backup.createdAt).day }),
    'zip',
  );
  await shareFile(fileName, await packArchive(backup), 'application/zip');
  if (omittedCount > 0) showToast(i18n.t('backup.omitted'));
}
