import { test as base, expect } from '@playwright/test';

import { PLAIN, WORKDAY } from '../support/scenarios';

function drive(page) {
  const control = (name, role = 'button') =>
    page.getByRole(role, { name, exact: typeof name === 'string' }).last();
  const field = (label) =>
    page
      .getByLabel(label, { exact: true })
      .and(page.locator('input:visible, textarea:visible'))
      .last();

  const app = {
    control,
    field,
    press: (name, role) => control(name, role).click(),
    fill: (label, text) => field(label).fill(text),
    tab: (name) => page.getByTestId(`tab-${name}`).click(),
    text: (text) => page.getByText(text).filter({ visible: true }).last(),

    /** Opens a path on a scenario, a sample or, with `scenario: null`, whatever is stored. */
    async open(path = '/live', { now = WORKDAY, scenario = PLAIN, ...query } = {}) {
      await page.clock.install({ time: new Date(`${now}Z`) });
      const search = new URLSearchParams(
        query.sample || !scenario ? query : { ...query, scenario: JSON.stringify(scenario) },
      );
      await page.goto(`${path}?${search}`);
      await expect(page.getByRole('heading').first()).toBeVisible({ timeout: 30_000 });
    },

    /** Stops the clock at a time, for a figure that would otherwise move on. */
    holdClockAt: (now) => page.clock.setFixedTime(new Date(`${now}Z`)),

    /** Presses a control that closes the topmost sheet or dialog, and waits until it has gone. */
    async commit(name = 'Save', role = 'button') {
      await control(name, role).waitFor();
      const sheet = await page.locator('[aria-modal]').last().elementHandle();
      await app.press(name, role);
      await sheet.waitForElementState('hidden');
    },

    /** Goes through onboarding. Each given function fills in its step. */
    async onboard({ salary, payday, week, tracking }) {
      await app.press('Get started');
      for (const [index, fillIn] of [salary, payday, week, tracking].entries()) {
        await expect(app.text(`Step ${index + 1} of 4`)).toBeVisible();
        await fillIn?.();
        await app.press(index < 3 ? 'Continue' : 'Start counting');
      }
    },

    expectFigure(testID, amount) {
      const read = () =>
        page.getByTestId(testID).evaluate((node) => node.ariaLabel ?? node.textContent);
      return expect.poll(async () => (await read()).replace(/\s/g, ' ')).toBe(amount);
    },
  };
  return app;
}

export const test = base.extend({
  app: async ({ page }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await provide(drive(page));
    expect(errors).toEqual([]);
  },
});

export { expect };
