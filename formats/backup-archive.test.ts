import { readFileSync } from 'node:fs';

import JSZip from 'jszip';

import { LIMITS } from '@/constants/limits';

import { validateBackup } from './backup';
import { packArchive, unpackArchive } from './backup-archive';

const FIXTURE = new Uint8Array(readFileSync('test/fixtures/backup-v1.zip'));

const zipFile = (path, content) =>
  new JSZip().file(path, content).generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
const repackFixture = async (changes) =>
  packArchive({ ...(await unpackArchive(FIXTURE)), ...changes });
const flipImageByte = () => FIXTURE.with(Buffer.from(FIXTURE).indexOf('JFIF'), 0);

afterEach(() => jest.restoreAllMocks());

it('unpacks what it packed', async () => {
  const backup = await unpackArchive(FIXTURE);
  expect(Object.keys(backup.images)).toHaveLength(1);
  expect(await unpackArchive(await packArchive(backup))).toEqual(backup);
});

it.each(['', 'x'])(
  'keeps emoji that span a compression chunk boundary (prefix "%s")',
  async (prefix) => {
    const documents = { text: prefix + '🌊'.repeat(20_000) };
    const unpacked = await unpackArchive(await repackFixture({ documents }));
    expect(unpacked.documents.text === documents.text).toBe(true);
  },
);

it.each([
  ['a text file', () => new TextEncoder().encode('Name,Price'), 'foreign'],
  ['another ZIP file', () => zipFile('notes.txt', 'text'), 'foreign'],
  ['another app’s backup', () => zipFile('backup.json', '{"version":1}'), 'foreign'],
  ['a truncated archive', () => FIXTURE.slice(0, 900), 'damaged'],
  ['a corrupted image', flipImageByte, 'damaged'],
  [
    'an invalid document',
    () => repackFixture({ documents: { profile: { v: 1, data: {} } } }),
    'damaged',
  ],
  [
    'a premium document',
    () => repackFixture({ documents: { premium: { v: 1, data: true } } }),
    'damaged',
  ],
  ['an image in a subdirectory', () => repackFixture({ images: { 'a/b.jpg': 'AAAA' } }), 'damaged'],
  ['a newer container', () => repackFixture({ version: 2 }), 'newer'],
  [
    'a newer document',
    () => repackFixture({ documents: { profile: { v: 2, data: {} } } }),
    'newer',
  ],
])('rejects %s', async (_, createBytes, reason) => {
  await expect(unpackArchive(await createBytes()).then(validateBackup)).rejects.toMatchObject({
    problem: `backup.problems.${reason}`,
  });
});

it('rejects an archive that inflates beyond the size limit', async () => {
  jest.replaceProperty(LIMITS, 'backupMegabytes', 1);
  const bytes = await zipFile('backup.json', ' '.repeat(2_000_000));
  await expect(unpackArchive(bytes)).rejects.toMatchObject({ problem: 'backup.problems.tooLarge' });
});
