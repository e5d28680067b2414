import { readFileSync } from 'node:fs';

import { listImages } from '@/device/image-files';
import { createRange } from '@/rules/numbers';
import { disk } from '@/test/support/android-storage';
import { install } from '@/test/support/app';
import { seedBooks, seedImage } from '@/test/support/databases';
import { stubPickedFile } from '@/test/support/file-picker';
import { files } from '@/test/support/file-system';
import { restart } from '@/test/support/restart';

import { deleteOrphanedData } from './orphan-cleanup';
import { grantPremium, premiumStore } from './premium-store';
import { eraseAllData, loadBackupFromFile, restoreBackup } from './restore-actions';
import { readAllRecordTexts } from './storage/bulk';
import { loadOrResetStore } from './storage/saved-store';

const captureState = async () => ({
  texts: await readAllRecordTexts(),
  images: await listImages(),
});

let backup;

async function seedExistingData() {
  files.clear();
  await install();
  await seedImage((await seedBooks()).reference);
}

beforeAll(async () => {
  stubPickedFile('backup.zip', readFileSync('test/fixtures/backup-v1.zip'));
  backup = await loadBackupFromFile();
});

beforeEach(seedExistingData);

it('leaves all old data or all new data when any one write is the last', async () => {
  await restoreBackup(backup);
  const restoredState = await captureState();
  const outcomes = [];

  for (const writeCount of createRange(0, 25)) {
    await seedExistingData();
    const previousState = await captureState();
    disk.stopAfter(writeCount);
    const isRestored = await restoreBackup(backup).then(
      () => true,
      () => false,
    );
    await restart();
    disk.mend();
    await deleteOrphanedData();
    expect(await captureState()).toEqual(isRestored ? restoredState : previousState);
    outcomes.push(isRestored);
  }
  // One image, every document and the generation pointer must be written first.
  expect(outcomes.indexOf(true)).toBe(backup.documents.length + 2);
});

it('keeps premium through a restore', async () => {
  await grantPremium();
  await restoreBackup(backup);
  await restart();
  expect(await loadOrResetStore(premiumStore)).toBe(true);
});

it('erases everything except premium', async () => {
  await grantPremium();
  await eraseAllData();
  expect([...disk.values.keys(), ...files.keys()].sort()).toEqual([
    'paytide:device:premium',
    'paytide:generation',
  ]);
});
