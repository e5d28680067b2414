import { sum } from '@/rules/numbers';

import { createIndexedDbStore } from './indexed-db.web';

// Base64 strings by file name. localStorage is too small for images.
const imageStore = createIndexedDbStore<string>('paytide-images');

export const writeImage = imageStore.setValue;
export const readImage = imageStore.getValue;
export const listImages = imageStore.listKeys;
export const deleteImage = imageStore.deleteValue;

export async function getImageUri(fileName: string): Promise<string | undefined> {
  const base64 = await readImage(fileName);
  return base64 && `data:image/jpeg;base64,${base64}`;
}

export async function countImageBytes(): Promise<number> {
  return sum((await imageStore.listValues()).map((base64) => (base64.length * 3) / 4));
}
