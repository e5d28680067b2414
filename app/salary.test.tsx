import { screen } from '@testing-library/react-native';

import { figure, openApp, press, type } from '@/test/support/app';

async function editSalary(kind) {
  await press('Settings', 'tab');
  await press(/Salary profile/);
  await press('Change salary');
  await press(kind);
}

async function figuresAfter(kind) {
  await openApp({ now: '2027-07-01T08:00:00' });
  await editSalary(kind);
  await type('Gross salary', '72k');
  await press('Save');
  await press('Back');
  await press('Live', 'tab');
  return ['live-year', 'live-hourly'].map(figure);
}

it('leaves the past alone after a raise', async () => {
  expect(await figuresAfter(/New salary/)).toEqual(['$29,655.17', '$34.48']);
});

it('reprices the past after a correction', async () => {
  expect(await figuresAfter(/Correction/)).toEqual(['$35,586.21', '$34.48']);
});

it('keeps the salary out of the form under blur, and asks before dropping what was typed', async () => {
  await openApp();
  await press('Hide amounts');
  await editSalary(/Correction/);
  expect(screen.getByLabelText('Gross salary')).toHaveDisplayValue('');

  await type('Gross salary', '0');
  await press('Save');
  expect(screen.getByText('The amount must be more than zero.')).toBeOnTheScreen();
  await press('Close');
  await press('Keep editing');
  expect(screen.getByLabelText('Gross salary')).toHaveDisplayValue('0');
});

it('keeps the typed number when the currency changes', async () => {
  await openApp();
  await press('Settings', 'tab');
  await press(/Salary profile/);
  await press(/Currency/);
  await type('Search', 'yen');
  await press(/Japanese Yen/, 'radio');
  expect(screen.getByText('¥60,000')).toBeOnTheScreen();
});
