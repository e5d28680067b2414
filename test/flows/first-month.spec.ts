import { expect, test } from './app';

test('a first month with overtime and a vacation ends on payday with the exact total', async ({
  app,
  page,
}) => {
  async function reopenApp(time, path) {
    await page.clock.setSystemTime(new Date(`${time}Z`));
    await page.goto(path);
  }

  await app.open('/live', { scenario: null, now: '2027-03-01T08:00:00' });
  await app.onboard({
    salary: () => app.fill('Gross salary', '52k'),
    tracking: () => app.press('Today', 'radio'),
  });

  await reopenApp('2027-03-09T20:00:00', '/schedule');
  await app.press(/March 9, 2027/);
  await app.fill('Time worked', '10');
  await app.commit();

  await reopenApp('2027-03-19T07:00:00', '/schedule');
  await app.press('Add vacation');
  await app.commit();

  // 260 workdays make 25.00 an hour. March has 22 of them, plus two hours of overtime.
  await reopenApp('2027-03-31T18:00:00', '/milestones');
  await app.expectFigure('milestones-total', '$4,450.00');
  await app.tab('payday');
  await expect(app.text('It’s payday!')).toBeVisible();
});
