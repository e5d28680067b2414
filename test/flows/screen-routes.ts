import { readFileSync } from 'node:fs';

const escapePattern = (text) => text.replace(/[.*+?^$()|[\]\\]/g, '\\$&');

/** Returns a pattern for an accessible name that starts with the translation of `key`. */
function matchLabel(language, key) {
  const [namespace, ...path] = key.split('.');
  const catalog = JSON.parse(readFileSync(`i18n/${language}/${namespace}.json`, 'utf8'));
  const text = path.reduce((node, name) => node[name], catalog);
  return new RegExp(`^${escapePattern(text).replace(/{{.*?}}/g, '.*')}`);
}

// Each route is a path and the controls to press in turn: a translation key, or `#` and a test id.
const ROUTES = [
  ['/live', 'common.hideAmounts', 'common.showAmounts'],
  ['/payday', 'reminders.time'],
  ['/milestones'],
  ['/purchasing-power', 'purchases.add', 'common.save'],
  ['/salary', 'salary.change', 'salary.raise'],
  ['/salary', 'pay.payday'],
  ['/schedule', 'schedule.week', 'pay.moreOptions'],
  ['/schedule', '#calendar-day'],
  ['/schedule', 'schedule.addVacation'],
  ['/schedule', 'schedule.publicHolidays', 'schedule.country'],
  ['/databases', 'databases.create', 'templates.blank'],
  [
    '/databases',
    '#database-row',
    'databases.sortAndFilter',
    'databases.apply',
    '#entry-row',
    'editor.add',
  ],
  [
    '/databases',
    '#database-row',
    'databases.layouts.board',
    'databases.properties',
    '#property-status',
  ],
  ['/databases', '#database-row', 'common.more', 'common.delete'],
  ['/projects', '#project-row', 'projects.edit'],
  ['/settings'],
  ['/backup', 'backup.backUpNow', 'backup.restore', 'backup.automatic'],
  ['/statistics', 'premium.upgrade', '#upgrade-buy', 'report.title'],
  ['/help', '#help-entry'],
  ['/about'],
];

const ONBOARDING_ROUTES = [['/live', 'onboarding.getStarted', 'common.continue']];
const EMPTY_ROUTES = [
  ['/purchasing-power'],
  ['/projects'],
  ['/databases', 'databases.create', 'templates.expenses', 'common.save'],
];

export const ROUTE_GROUPS = [
  { name: 'onboarding screens', data: { scenario: null }, routes: ONBOARDING_ROUTES },
  { name: 'empty screens', data: {}, routes: EMPTY_ROUTES },
  { name: 'populated screens', data: { sample: 'typical' }, routes: ROUTES },
];

async function waitForTransitions(page) {
  await page.clock.runFor(300);
  await page.evaluate(() =>
    Promise.allSettled(document.getAnimations().map(({ finished }) => finished)),
  );
}

/** Visits each screen and sheet of `routes` once, calling `inspect` with its name. */
export async function visitScreens(page, language, routes, inspect) {
  const visitedNames = new Set();
  for (const route of routes) {
    for (const [index, step] of route.entries()) {
      if (index === 0) await page.goto(step);
      else if (step.startsWith('#'))
        await page
          .getByTestId(step.slice(1))
          .first()
          .click({ position: { x: 20, y: 20 } });
      else
        await page
          .getByRole('button', { name: matchLabel(language, step) })
          .last()
          .click();
      await page.getByRole('heading').first().waitFor();
      await waitForTransitions(page);

      const name = route.slice(0, index + 1).join(' > ');
      if (!visitedNames.has(name)) await inspect(name);
      visitedNames.add(name);
    }
  }
}
