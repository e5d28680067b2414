import { screen } from '@testing-library/react-native';

import { createDatabase } from '@/context/database-actions';
import { createRange } from '@/rules/numbers';
import { disk } from '@/test/support/android-storage';
import { install, press, relaunch } from '@/test/support/app';
import { seedBooks } from '@/test/support/databases';
import { stubPickedFile } from '@/test/support/file-picker';
import { launchAtPath, openPath } from '@/test/support/navigation';

async function openPreview(content) {
  await openPath('databases');
  stubPickedFile('Trips 0123456789abcdef0123456789abcdef_all.csv', content);
  await press('Import CSV');
}

it('asks for the date order before importing', async () => {
  await openPreview('Name,Date\nRome,03/04/2027');
  await press('Import 1 row');
  expect(screen.getByText(/could be either way round/)).toBeOnTheScreen();
  await press('April 3, 2027', 'radio');
  await press('Import 1 row');
  expect(screen.getByTestId('entry-row')).toHaveTextContent('RomeApr 3, 2027');
});

it('names the database after the file', async () => {
  await openPreview('Name\nRome');
  await press('Import 1 row');
  expect(screen.getByRole('heading', { name: /Trips$/ })).toBeOnTheScreen();
});

it('moves a value that does not fit the chosen type to the page', async () => {
  await openPreview('Name,Cost\nRome,12\nOslo,unknown');
  await press(/^Cost/);
  await press('Number', 'radio');
  await press('Import 2 rows');
  await press(/Oslo/);
  expect(screen.getByTestId('block-input')).toHaveDisplayValue('Cost: unknown');
});

it('imports nothing when storage fills up', async () => {
  await openPreview(
    `Name,Note\n${createRange(1, 800)
      .map((number) => `Row,${number}${'x'.repeat(10_000)}`)
      .join('\n')}`,
  );
  await press('Import 800 rows');
  expect(screen.getByText(/nothing was imported/)).toBeOnTheScreen();
  expect([...disk.values.keys()].filter((key) => /entries|database/.test(key))).toEqual([]);
});

it('keeps the order of databases after a restart', async () => {
  await install();
  await seedBooks();
  createDatabase({ name: 'Films', icon: '🎬', properties: [] });
  await launchAtPath('databases');
  await press('Move or edit: Films');
  await press('Move up');
  await relaunch();
  await press('Databases', 'tab');
  expect(screen.getAllByTestId('database-row')[0]).toHaveTextContent(/Films/);
});
