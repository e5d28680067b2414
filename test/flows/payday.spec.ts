import { PLAIN } from '../support/scenarios';
import { expect, test } from './app';

test('acceptance 4: fixed day 31 falls on the 30th of a 30-day month', async ({ app, page }) => {
  const scenario = { ...PLAIN, payRule: { kind: 'fixedDay', day: 31 } };
  await app.open('/payday', { scenario, now: '2027-04-10T10:00:00' });
  await expect(page.getByTestId('payday-date')).toHaveText('Friday, April 30, 2027');
});

test('acceptance 5: the 3-day reminder arrives at the chosen time', async ({ app, page }) => {
  await app.open('/payday');
  await app.press('3 days before', 'switch');
  await expect(app.control('3 days before', 'switch')).toBeChecked();
  await page.clock.setSystemTime(new Date('2027-03-28T09:00:00Z'));
  await page.clock.runFor(5000);
  await expect(page.getByTestId('dev-notification')).toContainText('Payday in 3 days');
});

test('acceptance 6: a denied permission disables the toggles and explains why', async ({ app }) => {
  await app.open('/payday');
  await app.press('Dev panel');
  await app.control('Response to a permission request', 'radiogroup').getByText('denied').click();
  await app.commit('Close');
  await app.press('On payday', 'switch');
  await expect(app.text(/Notifications are turned off/)).toBeVisible();
  for (const name of ['5 days before', '3 days before', 'On payday'])
    await expect(app.control(name, 'switch')).toBeDisabled();
});
