import { LANGUAGES } from '@/constants/languages';
import { LIMITS } from '@/constants/limits';
import { createFuzzySearch } from '@/rules/fuzzy-search';

import { getHelpLoader, listHelpEntries } from '.';
import { createFormat } from '../format';
import { i18n, loadLanguage } from '..';

async function loadEntries(language) {
  await loadLanguage(language);
  await i18n.changeLanguage(language);
  const { default: catalog } = await getHelpLoader(language)();
  return {
    catalog,
    entries: listHelpEntries(catalog, createFormat({ locale: language, firstWeekday: 1 })),
  };
}

const listReferences = (value) =>
  (JSON.stringify(value).match(/(?<=\[)\w+(\.\w+)+|{{\w+/g) ?? []).sort();

describe.each(LANGUAGES)('Help in %s', (language) => {
  it('has more than 60 distinct questions', async () => {
    const { catalog } = await loadEntries(language);
    expect(
      new Set(Object.values(catalog.faq).map(({ question }) => question)).size,
    ).toBeGreaterThan(60);
  });

  it('has 15 tips', async () => {
    expect((await loadEntries(language)).catalog.tips).toHaveLength(15);
  });

  it('refers only to labels and limits that exist', async () => {
    const { catalog } = await loadEntries(language);
    expect(
      listReferences(catalog).filter((key) => !i18n.exists(key) && !LIMITS[key.slice(2)]),
    ).toEqual([]);
  });

  it('refers to the same labels as English', async () => {
    expect(listReferences((await loadEntries(language)).catalog)).toEqual(
      listReferences((await loadEntries('en')).catalog),
    );
  });
});

it.each([
  ['en', 'vacaton rate', 'vacationRate'],
  ['en', 'why is my payslip different', 'payslip'],
  ['en', 'remnder late', 'lateReminders'],
  ['de', 'uberstunden', 'overtime'],
  ['de', 'neues handy', 'newPhone'],
  ['it', 'festivita a mano', 'publicHolidays'],
  ['es', 'nomina', 'payslip'],
])('ranks the expected %s answer first for "%s"', async (language, query, expectedId) => {
  expect(createFuzzySearch((await loadEntries(language)).entries)(query)[0].id).toBe(expectedId);
});
