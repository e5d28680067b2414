import { readFileSync } from 'node:fs';

import { expect, test } from './app';
import { chooseFile, getImageWidth, openFirstEntry } from './interactions';

/** Returns the stored records by name, without their generation prefix. */
function readRecords(page) {
  return page.evaluate(() =>
    Object.fromEntries(
      Object.entries(localStorage)
        .filter(([key]) => key.startsWith('paytide:records:'))
        .map(([key, text]) => [key.split(':').slice(3).join(':'), text]),
    ),
  );
}

async function downloadFile(page, startDownload) {
  const [download] = await Promise.all([page.waitForEvent('download'), startDownload()]);
  return {
    name: download.suggestedFilename(),
    mimeType: 'application/octet-stream',
    buffer: readFileSync(await download.path()),
  };
}

const ROUTES = {
  'the backup store': {
    async createBackup(app) {
      await app.press('Back up now');
      await expect(app.text(/^Last backup/)).toBeVisible();
    },
    selectBackup: (app) => app.press('Automatic backup'),
  },
  'a file': {
    createBackup: (app, page) => downloadFile(page, () => app.press(/^Save a backup file/)),
    selectBackup: (app, page, file) =>
      chooseFile(page, () => app.press('Choose a backup file'), file),
  },
};

for (const [name, { createBackup, selectBackup }] of Object.entries(ROUTES)) {
  test(`an erased app is restored from ${name}`, async ({ app, page }) => {
    await app.open('/databases', { sample: 'typical' });
    await openFirstEntry(page);
    await chooseFile(page, () => app.press('Add image'), 'assets/icon.png');
    await expect(page.getByTestId('block-image')).toBeAttached();
    const entryUrl = page.url();
    await page.goto('/backup');
    const expectedRecords = await readRecords(page);
    const file = await createBackup(app, page);

    await app.press('Erase all data');
    await app.press('Erase everything');
    await expect(app.control('Get started')).toBeVisible();
    expect(await readRecords(page)).toEqual({});

    await app.press('Restore a backup');
    await selectBackup(app, page, file);
    await expect(app.text(/^500$/)).toBeVisible();
    await app.commit('Replace and restore');
    await expect(page.getByTestId('live-today')).toBeVisible();
    expect(await readRecords(page)).toEqual(expectedRecords);
    await page.goto(entryUrl);
    await expect.poll(() => getImageWidth(page)).toBe(1024);
  });
}

test('an exported CSV file imports back the same', async ({ app, page }) => {
  async function exportDatabase() {
    await app.press('More');
    return downloadFile(page, () => app.press(/^Export CSV/));
  }

  await app.open('/databases', { sample: 'typical' });
  await app.press(/^Expenses/);
  const exportedFile = await exportDatabase();
  await app.press('Back');
  await chooseFile(page, () => page.getByTestId('import-csv').click(), exportedFile);
  await app.commit('Import 380 rows');
  expect((await exportDatabase()).buffer.toString()).toBe(exportedFile.buffer.toString());
});
