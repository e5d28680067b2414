import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const getExportDirectory = () => new Directory(Paths.cache, 'exports');

/** Deletes the previous export, which the receiving app may have read until now. */
export function createExportFile(fileName: string): File {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
  directory.create();
  return new File(directory, fileName);
}

/** Also resolves if the user cancels the share sheet. */
export async function shareFile(
  fileName: string,
  content: string | Uint8Array,
  mimeType: string,
): Promise<void> {
  const file = createExportFile(fileName);
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}

/** Deletes the copies of user data that exports, pickers and the printer leave in the cache. */
export function deleteCachedFiles(): void {
  for (const name of ['exports', 'DocumentPicker', 'ImagePicker', 'ImageManipulator', 'Print']) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
