import { createRange } from '@/rules/numbers';

import { expect, test } from './app';
import {
  chooseFile,
  dragHandle,
  getImageWidth,
  listBlockContents,
  openFirstEntry,
} from './interactions';

const getBlockHandle = (page, type) =>
  page.getByTestId(`block-${type}`).first().getByTestId('drag-handle');

async function createBlankDatabase(app) {
  await app.open('/databases');
  await app.press('New database');
  await app.commit(/^Blank/);
  await app.fill('Name', 'Trips');
  await app.commit();
}

async function openBlankPage(app, page) {
  await createBlankDatabase(app);
  await app.press('Add entry');
  await page.getByTestId('block-input').click();
}

test('acceptance 9: a database, its status and an entry’s blocks persist in order', async ({
  app,
  page,
}) => {
  await createBlankDatabase(app);
  await app.press('Properties');
  await app.press('Add property');
  await app.fill('Name', 'Stage');
  await app.press('Status', 'radio');
  for (const name of ['Idea', 'Booked']) {
    await app.fill('New option', name);
    await page.keyboard.press('Enter');
  }
  await app.commit();
  await app.press('Back');

  await app.press('Add entry');
  await app.fill('Title', 'Lisbon');
  await app.press('Stage: Empty');
  await app.commit('Booked', 'checkbox');
  for (const [typeName, text] of [
    ['Heading 1', 'Packing'],
    ['To-do', 'Passport'],
  ]) {
    await app.press('Add block');
    await app.commit(typeName);
    await app.fill(typeName, text);
  }
  await app.press('Passport', 'checkbox');
  await chooseFile(page, () => app.press('Add image'), 'assets/icon.png');
  await dragHandle(page, getBlockHandle(page, 'image'), {
    y: (await page.getByTestId('block-todo').boundingBox()).y + 20,
  });

  await page.reload();
  await expect(app.control('Stage: Booked')).toBeVisible();
  await expect(app.control('Passport', 'checkbox')).toBeChecked();
  await expect.poll(() => getImageWidth(page)).toBe(1024);
  expect(await listBlockContents(page)).toEqual(['Packing', 'Passport']);
  expect(
    await page
      .getByTestId(/^block-(?!input)/)
      .evaluateAll((rows) => rows.map((row) => row.dataset.testid)),
  ).toEqual(['block-h1', 'block-image', 'block-todo']);
});

test('acceptance 10: one of four tasks done is 25%', async ({ app, page }) => {
  await app.open('/projects');
  await app.press('New project');
  await app.fill('Name', 'Move house');
  await app.commit();
  await app.field('New task').click();
  await page.keyboard.type('Pack\nClean\nPaint\nUnpack\n');
  await app.press('Clean', 'checkbox');
  await page.reload();
  await expect(page.getByTestId('project-progress')).toHaveText('25%');
});

test('text typed with shortcuts just before a reload is kept', async ({ app, page }) => {
  await openBlankPage(app, page);
  await page.keyboard.type('# Plan\n- one\ntwo\n\nend');
  await page.reload();
  await expect(page.getByTestId('block-bullet')).toHaveCount(2);
  expect(await listBlockContents(page)).toEqual(['Plan', 'one', 'two', 'end']);
});

test('Backspace at the start merges blocks and leaves the caret at the join', async ({
  app,
  page,
}) => {
  await openBlankPage(app, page);
  await page.keyboard.type('one\ntwo');
  for (const key of ['Home', 'Backspace', '+']) await page.keyboard.press(key);
  expect(await listBlockContents(page)).toEqual(['one+two']);
});

test('the caret follows a paste of 300 lines', async ({ app, page }) => {
  await openBlankPage(app, page);
  await page.keyboard.insertText(
    createRange(1, 300)
      .map((number) => `Line ${number}`)
      .join('\n'),
  );
  await expect(page.locator('textarea:focus')).toHaveValue('Line 300');
  await expect(page.locator('textarea:focus')).toBeInViewport();
});

test('dragging a block to the edge scrolls a long page', async ({ app, page }) => {
  await app.open('/databases', { sample: 'large' });
  await openFirstEntry(page);
  await dragHandle(page, getBlockHandle(page, 'h1'), { y: 780 }, () =>
    expect(app.field('Items')).not.toBeInViewport(),
  );
  expect((await listBlockContents(page)).slice(0, 9)).not.toContain('Monthly review');
});

test('dragging a card moves it to the next column', async ({ app, page }) => {
  await app.open('/databases', { sample: 'typical' });
  await app.press(/^Subscriptions/);
  await app.press('Board');
  const targetColumn = page.getByTestId('board-column').nth(1);
  const cardCount = Number(
    (await targetColumn.getByRole('heading').textContent()).replace(/\D/g, ''),
  );
  await dragHandle(page, page.getByTestId('board-card').first().getByTestId('drag-handle'), {
    x: 300,
  });
  await expect(targetColumn.getByRole('heading')).toHaveText(`Trial${cardCount + 1}`);
});

test('a block added from the menu receives the caret', async ({ app, page }) => {
  await openBlankPage(app, page);
  await app.press('Add block');
  await app.commit('Quote');
  await expect(app.field('Quote')).toBeFocused();
});

test('a long table scrolls to an entry that was just added', async ({ app, page }) => {
  await app.open('/databases', { sample: 'typical' });
  await app.press(/^Expenses/);
  await app.press('Add entry');
  await app.fill('Title', 'Umbrella');
  await app.press('Back');
  await expect(page.getByTestId('entry-row').getByText('Umbrella')).toBeInViewport();
});

test('a large photo is scaled down to 1,600 pixels', async ({ app, page }) => {
  await openBlankPage(app, page);
  const dataUrl = await page.evaluate(() =>
    Object.assign(document.createElement('canvas'), { width: 4000, height: 3000 }).toDataURL(),
  );
  await chooseFile(page, () => app.press('Add image'), {
    name: 'photo.png',
    mimeType: 'image/png',
    buffer: Buffer.from(dataUrl.split(',')[1], 'base64'),
  });
  await expect.poll(() => getImageWidth(page)).toBe(1600);
});

test('a corrupt image file is reported', async ({ app, page }) => {
  await openBlankPage(app, page);
  await chooseFile(page, () => app.press('Add image'), {
    name: 'photo.png',
    mimeType: 'image/png',
    buffer: Buffer.from('not an image'),
  });
  await expect(app.text(/The image could not be added/)).toBeVisible();
});
