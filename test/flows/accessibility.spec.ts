import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './app';
import { ROUTE_GROUPS, visitScreens } from './screen-routes';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

const CONFIGURATIONS = [
  { locale: 'en-US', colorScheme: 'light', viewport: { width: 390, height: 844 } },
  { locale: 'de-DE', colorScheme: 'dark', viewport: { width: 320, height: 640 } },
  { locale: 'es-ES', colorScheme: 'light', viewport: { width: 320, height: 640 } },
  {
    locale: 'it-IT',
    colorScheme: 'dark',
    viewport: { width: 820, height: 1100 },
    contextOptions: { reducedMotion: 'reduce' },
  },
];

async function findAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    .setLegacyMode()
    .analyze();
  return violations.map(
    ({ id, nodes }) =>
      `${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 120)}`,
  );
}

/** Returns untranslated keys, and words that are too wide for their line. */
function findTextProblems(page) {
  return page.evaluate(() => {
    const problems = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      if (!node.parentElement.checkVisibility()) continue;
      if (/^[a-z]+(\.\w+)+$|{{|undefined|NaN/.test(node.data))
        problems.push(`untranslated: ${node.data}`);
      for (const { 0: word, index } of node.data.matchAll(/\p{L}{4,}/gu)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1)
          problems.push(`broken word: ${word}`);
      }
    }
    return problems;
  });
}

for (const configuration of CONFIGURATIONS) {
  const { locale, colorScheme, viewport } = configuration;

  test.describe(`${locale}, ${colorScheme}, ${viewport.width} px`, () => {
    test.use(configuration);

    for (const { name: groupName, data, routes } of ROUTE_GROUPS) {
      test(`${groupName} meet WCAG 2.2 AA and fit their text`, async ({ app, page }) => {
        test.setTimeout(600_000);
        const problems = [];
        await app.open('/live', data);
        await visitScreens(page, locale.slice(0, 2), routes, async (name) => {
          const found = [...(await findAxeViolations(page)), ...(await findTextProblems(page))];
          problems.push(...found.map((problem) => `${name}: ${problem}`));
        });
        expect(problems).toEqual([]);
      });
    }
  });
}
