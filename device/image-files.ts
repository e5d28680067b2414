import { Directory, File, Paths } from 'expo-file-system';

// The Android backup rules exclude this directory by name.
const getImageDirectory = () => new Directory(Paths.document, 'images');
const getImageFile = (fileName: string) => new File(getImageDirectory(), fileName);

export async function writeImage(fileName: string, base64: string): Promise<void> {
  getImageDirectory().create({ idempotent: true });
  // Writing is not atomic, so the file gets its final name only when it is complete.
  const temporaryFile = new File(Paths.cache, fileName);
  temporaryFile.write(base64, { encoding: 'base64' });
  await temporaryFile.move(getImageFile(fileName), { overwrite: true });
}

/** Returns the file as base64, or undefined if it is missing. */
export async function readImage(fileName: string): Promise<string | undefined> {
  const file = getImageFile(fileName);
  return file.exists ? file.base64() : undefined;
}

export async function getImageUri(fileName: string): Promise<string | undefined> {
  const file = getImageFile(fileName);
  return file.exists ? file.uri : undefined;
}

export async function listImages(): Promise<string[]> {
  const directory = getImageDirectory();
  return directory.exists ? directory.list().map(({ name }) => name) : [];
}

export async function countImageBytes(): Promise<number> {
  const directory = getImageDirectory();
  return directory.exists ? (directory.size ?? 0) : 0;
}

export async function deleteImage(fileName: string): Promise<void> {
  const file = getImageFile(fileName);
  if (file.exists) file.delete();
}
