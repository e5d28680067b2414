import { useCallback, useEffect } from 'react';
import { Platform } from 'react-native';

import type { PageEditor } from '@/context/page-editor';
import { createImageBlock, isImageStorageFull } from '@/context/page-images';
import { showProblem } from '@/context/prompt-store';
import { flushSaves } from '@/context/storage/save-queue';
import { type PickedImage, pickImage, recoverPickedImage } from '@/device/image-picker';
import type { EntryReference } from '@/types/database';

/** Returns a function that picks an image and inserts it after the block `anchorId`, or at the end. */
export function useImageInsertion(editor: PageEditor, reference: EntryReference) {
  const insertImage = useCallback(
    async (getImage: () => Promise<PickedImage | undefined>, anchorId?: string) => {
      try {
        const image = await getImage();
        if (!image) return;
        if (await isImageStorageFull()) return showProblem('editor.problems.imageStorageFull');
        editor.insertBlock(await createImageBlock(reference, image), anchorId);
      } catch {
        showProblem('editor.problems.imageFailed');
      }
    },
    [editor, reference],
  );

  useEffect(() => {
    if (Platform.OS === 'android') void insertImage(recoverPickedImage);
  }, [insertImage]);

  return async function pickAndInsertImage(anchorId: string | undefined) {
    // Android may destroy the activity while the picker is open.
    await flushSaves();
    await insertImage(pickImage, anchorId);
  };
}
