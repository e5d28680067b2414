import { parseBackup } from '@/formats/backup';
import { packArchive, unpackArchive } from '@/formats/backup-archive';

import { readBackupFile, writeBackupFile } from './backup-file';

export async function uploadLocalBackup(json: string): Promise<void> {
  await writeBackupFile(await packArchive(parseBackup(json)));
}

export async function downloadLocalBackup(): Promise<string | null> {
  const bytes = await readBackupFile();
  return bytes ? JSON.stringify(await unpackArchive(bytes)) : null;
}
