import { forgetGeneration } from '@/context/storage/generation';
import { dropPending, enqueueStorageTask } from '@/context/storage/save-queue';
import { openStores } from '@/context/storage/saved-store';

import { disk } from './android-storage';

/** Kills the app: whatever was only in memory is gone. */
export async function restart() {
  await enqueueStorageTask(async () => {});
  dropPending(() => true);
  forgetGeneration();
  for (const { reset } of openStores.values()) reset('loading');
}

export async function freshInstall() {
  await restart();
  disk.reset();
}
