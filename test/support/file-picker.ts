import { getDocumentAsync } from 'expo-document-picker';

import { files } from './file-system';

/** Makes the next file picker return a file with `content`. */
export function stubPickedFile(name, content) {
  const uri = `file:///cache/DocumentPicker/${name}`;
  files.set(uri, Buffer.from(content));
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ name, uri }] });
}
