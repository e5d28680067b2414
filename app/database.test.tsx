import { screen, within } from '@testing-library/react-native';

import { install, pass, press, type } from '@/test/support/app';
import { seedBooks } from '@/test/support/databases';
import { launchAtPath, openPath } from '@/test/support/navigation';

const listTitles = () =>
  screen
    .queryAllByTestId('entry-row')
    .map((row) => within(row).getAllByText(/./)[0].props.children);

async function openBooks() {
  await install();
  const { path } = await seedBooks();
  await launchAtPath(path);
  return path;
}

async function filterByReading() {
  await press('Sort and filter');
  await press('Reading', 'checkbox');
  await press('Apply');
}

async function editProperty(name) {
  await openBooks();
  await press('Properties');
  await press(new RegExp(`^${name}`));
}

it('creates a database from a template', async () => {
  await openPath('databases');
  await press('New database');
  await press(/Reading list/);
  await press('Save');
  await pass(200);
  await press('Properties');
  expect(screen.getByText('Status · To read, Reading, Finished')).toBeOnTheScreen();
});

it('remembers the sort order after a restart', async () => {
  const path = await openBooks();
  await press('Sort by Price');
  screen.unmount();
  await launchAtPath(path);
  expect(listTitles()).toEqual(['Émile', 'Dune', 'Beloved']);
});

it('totals only the rows in view', async () => {
  await openBooks();
  expect(screen.getByTestId('table-totals')).toHaveTextContent(/19\.75/);
  await type('Search', 'emile');
  expect(screen.getByTestId('table-totals')).toHaveTextContent('Total1 entry9.25');
});

it('shows an entry that was added under a filter', async () => {
  await openBooks();
  await filterByReading();
  await press('Add entry');
  await type('Title', 'Ulysses');
  await press('Back');
  expect(listTitles().sort()).toEqual(['Dune', 'Ulysses']);
});

it('discards a new entry that was not edited', async () => {
  await openBooks();
  await press('Add entry');
  await press('Back');
  expect(listTitles()).toHaveLength(3);
});

it('moves a card to another column through its menu', async () => {
  await openBooks();
  await press('Board');
  await press('Move: Dune');
  await press('Finished', 'radio');
  expect(screen.getAllByTestId('board-column').at(-1)).toHaveTextContent(/Finished1Dune/);
});

it('renames an option in the entries', async () => {
  await editProperty('Status');
  await type('Option 2', 'Halfway');
  await press('Save');
  await press('Back');
  expect(screen.getByRole('button', { name: /Dune/ })).toHaveTextContent(/Halfway/);
});

it('saves an option that was typed but not submitted', async () => {
  await editProperty('Status');
  await type('New option', 'Abandoned');
  await press('Save');
  expect(screen.getByText(/Finished, Abandoned/)).toBeOnTheScreen();
});

it('names the values that prevent a type change', async () => {
  await editProperty('Shelf');
  await press('Number', 'radio');
  await press('Save');
  expect(screen.getByText(/Émile: 007/)).toBeOnTheScreen();
  expect(screen.getByText('The type can change only when every value fits.')).toBeOnTheScreen();
});

it('changes the type when every value converts', async () => {
  await editProperty('Shelf');
  await press('Status', 'radio');
  await press('Save');
  expect(screen.getByText('Status · 12, 007')).toBeOnTheScreen();
});

it('shows a way back for an unknown database id', async () => {
  await openPath('databases/constructor');
  expect(screen.getByText(/This no longer exists/)).toBeOnTheScreen();
});
