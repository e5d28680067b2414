import { File, Paths } from 'expo-file-system';

const FILE_NAME = 'dev-backup.zip';

export async function writeBackupFile(bytes: Uint8Array): Promise<void> {
  // The previous backup stays intact until the new one is complete.
  const temporaryFile = new File(Paths.cache, FILE_NAME);
  temporaryFile.write(bytes);
  await temporaryFile.move(new File(Paths.document, FILE_NAME), { overwrite: true });
}

export async function readBackupFile(): Promise<Uint8Array | undefined> {
  const file = new File(Paths.document, FILE_NAME);
  return file.exists ? file.bytes() : undefined;
}
