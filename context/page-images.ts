import { BYTES_PER_MEGABYTE, LIMITS } from '@/constants/limits';
import { newId } from '@/device/ids';
import { countImageBytes, writeImage } from '@/device/image-files';
import type { PickedImage } from '@/device/image-picker';
import type { Block } from '@/types/block';
import type { EntryReference } from '@/types/database';

import { getPageName } from './database-stores';

export async function isImageStorageFull(): Promise<boolean> {
  return (await countImageBytes()) >= LIMITS.imageMegabytes * BYTES_PER_MEGABYTE;
}

/** Stores `image` and returns its block. The file name identifies the page that owns it. */
export async function createImageBlock(
  { databaseId, entryId }: EntryReference,
  { base64, aspectRatio }: PickedImage,
): Promise<Block> {
  const id = newId();
  const imageUri = `${databaseId}_${entryId}_${id}.jpg`;
  await writeImage(imageUri, base64);
  return { id, type: 'image', content: '', imageUri, aspectRatio };
}

export function getImageOwner(fileName: string): EntryReference {
  const [databaseId = '', entryId = ''] = fileName.split('_');
  return { databaseId, entryId };
}

/** Returns the document name of the page that owns the image `fileName`. */
export function getImagePageName(fileName: string): string {
  return getPageName(getImageOwner(fileName));
}
