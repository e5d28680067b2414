import type JSZip from 'jszip';
import * as v from 'valibot';

import { BYTES_PER_MEGABYTE, LIMITS } from '@/constants/limits';
import { createTimeSlicer } from '@/device/time-slicer';
import { ProblemError } from '@/rules/problem-error';
import type { Backup } from '@/types/backup';
import { ImageFileNameSchema } from '@/types/block';

import { assertBackupSize, parseBackup } from './backup';

const MANIFEST_PATH = 'backup.json';
const IMAGE_DIRECTORY = 'images/';
const ZIP_SIGNATURE = [0x50, 0x4b];

// Loaded on first use, which keeps its evaluation out of every launch.
const loadZipLibrary = async () => (await import('jszip')).default;

/** JSZip schedules with microtasks on React Native, so it must be paused to let the UI run. */
function collectStream<Output>(stream: JSZip.JSZipStreamHelper<Output>): Promise<Output> {
  const yieldToEventLoop = createTimeSlicer();
  return stream.accumulate(() => {
    stream.pause();
    void yieldToEventLoop().then(() => stream.resume());
  });
}

/** Images are stored as separate, uncompressed files, since JPEG data does not deflate. */
export async function packArchive(backup: Backup): Promise<Uint8Array> {
  const Zip = await loadZipLibrary();
  const zip = new Zip();
  // JSZip encodes a string in chunks, which corrupts a surrogate pair on a chunk boundary.
  const manifest = new TextEncoder().encode(JSON.stringify({ ...backup, images: {} }));
  zip.file(MANIFEST_PATH, manifest, { compression: 'DEFLATE' });
  for (const [fileName, base64] of Object.entries(backup.images))
    zip.file(IMAGE_DIRECTORY + fileName, base64, { base64: true });
  return collectStream(zip.generateInternalStream({ type: 'uint8array' }));
}

// A documented method that the JSZip type definitions omit.
type StreamableFile = JSZip.JSZipObject & {
  internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Uint8Array>;
};

/** Counts the inflated bytes of `file` without keeping them. Stops counting above `maxBytes`. */
function measureInflatedSize(file: JSZip.JSZipObject, maxBytes: number): Promise<number> {
  return new Promise((resolve, reject) => {
    let byteCount = 0;
    const stream = (file as StreamableFile).internalStream('uint8array');
    stream.on('data', (chunk) => {
      byteCount += chunk.length;
      if (byteCount <= maxBytes) return;
      stream.pause();
      resolve(byteCount);
    });
    stream
      .on('error', reject)
      .on('end', () => resolve(byteCount))
      .resume();
  });
}

async function assertInflatedSize(zip: JSZip): Promise<void> {
  let byteCount = 0;
  for (const file of zip.file(/./)) {
    byteCount += await measureInflatedSize(
      file,
      LIMITS.backupMegabytes * BYTES_PER_MEGABYTE - byteCount,
    );
    assertBackupSize(byteCount);
  }
}

async function readArchive(bytes: Uint8Array): Promise<Backup> {
  const Zip = await loadZipLibrary();
  const zip = await Zip.loadAsync(bytes);
  const manifest = zip.file(MANIFEST_PATH);
  if (!manifest) throw new ProblemError('backup.problems.foreign');
  await assertInflatedSize(zip);
  // Verifying checksums inflates every file, so it follows the size check.
  await Zip.loadAsync(bytes, { checkCRC32: true });

  const backup = parseBackup(await manifest.async('string'));
  for (const file of zip.file(new RegExp(`^${IMAGE_DIRECTORY}`))) {
    const fileName = v.parse(ImageFileNameSchema, file.name.slice(IMAGE_DIRECTORY.length));
    backup.images[fileName] = await file.async('base64');
  }
  return backup;
}

/** Rejects with a `ProblemError` that names the cause. */
export async function unpackArchive(bytes: Uint8Array): Promise<Backup> {
  if (ZIP_SIGNATURE.some((byte, index) => bytes[index] !== byte))
    throw new ProblemError('backup.problems.foreign');
  try {
    return await readArchive(bytes);
  } catch (error) {
    throw error instanceof ProblemError ? error : new ProblemError('backup.problems.damaged');
  }
}
