import { screen } from '@testing-library/react-native';

import { press, type } from '@/test/support/app';
import { openPath } from '@/test/support/navigation';

async function addItem(name, price) {
  await openPath('purchasing-power');
  await press('Add item');
  await type('Name', name);
  await type('Price', price);
  await press('Save');
}

it('shows the units and the work time of an item', async () => {
  await addItem('Coffee', '4,50');
  expect(screen.getByRole('button', { name: /Coffee/ })).toHaveTextContent(
    /\$4\.50 · 9\smin of work415×/,
  );
});

it('keeps the typed values when validation fails', async () => {
  await addItem('Coffee', '0');
  expect(screen.getByText('The amount must be more than zero.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Coffee');
});

it('masks the units and the work time in blur mode', async () => {
  await addItem('Coffee', '4');
  await press('Hide amounts');
  expect(screen.queryByText(/×|of work/)).toBeNull();
});

it('restores a deleted item on Undo', async () => {
  await addItem('Coffee', '4');
  await press(/Coffee/);
  await press('Delete');
  expect(screen.getByText("Add something you'd like to afford")).toBeOnTheScreen();
  await press('Undo');
  expect(screen.getByText('Coffee')).toBeOnTheScreen();
});
