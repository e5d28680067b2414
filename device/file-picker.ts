import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export type PickedFile = { name: string; byteCount: number; readBytes: () => Promise<Uint8Array> };

/** Accepts any type, because Android providers report inconsistent MIME types for CSV and ZIP. */
export async function pickFile(): Promise<PickedFile | undefined> {
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true, base64: false })).assets?.[0];
  if (!asset) return undefined;
  const file = asset.file ?? new File(asset.uri);
  return {
    name: asset.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}
