import { expect, test } from './app';

async function openSchedule(app) {
  await app.tab('settings');
  await app.press(/^Schedule/);
}

async function addPublicHolidays(app, country, region) {
  await app.press(/^Public holidays/);
  for (const [row, name] of [
    [/^Country/, country],
    [/^Region/, region],
  ]) {
    await app.press(row);
    await app.fill('Search', name);
    await app.commit(name, 'radio');
  }
  await app.commit();
}

async function enterMonthlyEuros(app, amount) {
  await app.press(/Currency/);
  await app.commit(/^Euro/, 'radio');
  await app.press('Monthly', 'radio');
  await app.fill('Gross salary', amount);
}

test('Bavaria: a lunch break, short Fridays, 30 vacation days and a raise in July', async ({
  app,
}) => {
  await app.open('/live', { scenario: null, now: '2027-07-01T18:00:00' });
  await app.onboard({
    salary: () => enterMonthlyEuros(app, '4.250,50'),
    async week() {
      await app.fill('Break in minutes', '30');
      await app.press('More options');
      await app.press(/Different hours by day/, 'switch');
      await app.fill('End', '13:00');
      await app.fill('Break in minutes', '');
    },
  });
  await openSchedule(app);
  await addPublicHolidays(app, 'Germany', 'Bayern');
  await app.press('Add vacation');
  await app.fill('First day', '2027-08-02');
  await app.fill('Last day', '2027-09-10');
  await app.commit();
  await expect(app.text('Vacation · 30 workdays')).toBeVisible();
  await app.press('Back');
  await app.press(/^Salary profile/);
  await app.press('Change salary');
  await app.commit(/^New salary/);
  await app.fill('Gross salary', '4.500');
  await app.commit();
  await app.press('Back');
  await app.tab('live');
  // 54,000 over 178 days of 7.5 hours and 45 Fridays of 4 hours.
  await app.expectFigure('live-hourly', '€35.64');
  await app.expectFigure('live-today', '€267.33');
});

test('Madrid: 14 payments add up over the year', async ({ app }) => {
  await app.open('/live', { scenario: null, now: '2027-12-31T18:00:00' });
  await app.onboard({
    async salary() {
      await enterMonthlyEuros(app, '2.100');
      await app.press('14', 'radio');
    },
  });
  await openSchedule(app);
  await addPublicHolidays(app, 'Spain', 'Comunidad de Madrid');
  await app.press('Back');
  await app.tab('live');
  await app.expectFigure('live-year', '€29,400.00');
});

test('United States: a payday on a bank holiday moves to the Friday before', async ({
  app,
  page,
}) => {
  await app.open('/live', { scenario: null, now: '2027-02-03T10:00:00' });
  await app.onboard({
    salary: () => app.fill('Gross salary', '$72,000'),
    async payday() {
      await app.press('Twice a month', 'radio');
      await app.control(/Move off holidays/, 'switch').check();
    },
  });
  await openSchedule(app);
  await addPublicHolidays(app, 'United States', 'Nationwide only');
  await app.press('Back');
  await app.tab('payday');
  await expect(page.getByTestId('payday-date')).toHaveText('Friday, February 12, 2027');
  await expect(app.text('Moved from Mon, Feb 15 (Washington’s Birthday)')).toBeVisible();
});

test('night shifts: the counter continues past midnight', async ({ app }) => {
  await app.open('/live', { scenario: null, now: '2027-03-10T01:50:00' });
  await app.onboard({
    salary: () => app.fill('Gross salary', '60000'),
    async week() {
      await app.fill('Start', '22:00');
      await app.fill('End', '06:00');
      await app.press(/Ends next day/, 'switch');
    },
  });
  await app.holdClockAt('2027-03-10T02:00:00');
  await app.expectFigure('live-today', '$114.94');
});
