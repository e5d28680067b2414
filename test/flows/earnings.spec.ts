import { PLAIN } from '../support/scenarios';
import { expect, test } from './app';

test('acceptance 3: a vacation today earns 0 and raises the rate', async ({ app }) => {
  await app.open();
  await app.expectFigure('live-hourly', '$28.74');
  await app.tab('settings');
  await app.press(/^Schedule/);
  await app.press('Add vacation');
  await app.commit();
  await app.press('Back');
  await app.tab('live');
  await app.expectFigure('live-today', '$0.00');
  await app.expectFigure('live-hourly', '$28.85');
});

test('acceptance 7: 40.00 earned buys 10 coffees at 4.00', async ({ app, page }) => {
  const salaries = [{ from: '2027-01-01', amountMinor: 261 * 4000, period: 'year' }];
  await app.open('/live', { scenario: { ...PLAIN, salaries }, now: '2027-03-31T18:00:00' });
  await app.expectFigure('live-period', '$40.00');
  await app.press(/Purchasing Power/);
  await app.press('Add item');
  await app.fill('Name', 'Coffee');
  await app.fill('Price', '4.00');
  await app.commit();
  await expect(page.getByTestId('item-units')).toHaveText('10×');
});

test('acceptance 8: crossing 100 unlocks the second badge with a celebration', async ({
  app,
  page,
}) => {
  await app.open('/milestones', { now: '2027-01-01T12:20:00' });
  await expect(page.getByTestId('milestone-m2')).toContainText('Locked');
  await page.clock.pauseAt(new Date('2027-01-01T12:28:40Z'));
  await page.clock.runFor(9000);
  await expect(page.getByTestId('celebration')).toContainText('Making waves');
  await expect(page.getByTestId('milestone-m2')).toContainText('January 1, 2027');
});
