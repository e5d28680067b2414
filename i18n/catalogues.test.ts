import { readdirSync, readFileSync } from 'node:fs';

import { i18n, loadLanguage } from '.';
import de from './de';
import en from './en';
import es from './es';
import { createFormat } from './format';
import italian from './it';
import { describeProblem } from './problems';

function flatten(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string' ? [[prefix + key, text]] : flatten(text, `${prefix}${key}.`),
  );
}

const shapeOf = (texts) =>
  flatten(texts).map(([key, text]) => [
    key,
    text.trim() !== '',
    (text.match(/{{\w+/g) ?? []).sort(),
  ]);

it.each([
  ['German', de],
  ['Italian', italian],
  ['Spanish', es],
])('has every text in %s, with the same placeholders', (_, texts) => {
  expect(shapeOf(texts)).toEqual(shapeOf(en));
});

it('words every problem that a rule or schema can report', () => {
  const reported = ['rules', 'types', 'formats']
    .flatMap((folder) =>
      readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`),
    )
    .filter((file) => /(?<!\.test)\.ts$/.test(file))
    .flatMap((file) => readFileSync(file, 'utf8').match(/(?<=')(\w+\.)?problems\.\w+(?=')/g) ?? []);
  expect(reported.length).toBeGreaterThan(10);
  expect(flatten(en).map(([key]) => key)).toEqual(expect.arrayContaining(reported));
});

it('fills limits into problems', async () => {
  await loadLanguage('de');
  await i18n.changeLanguage('de');
  expect(describeProblem('problems.amountTooLarge')).toBe(
    'Der Betrag darf höchstens 100.000.000 sein.',
  );
});

it('writes numbers, dates, times and the week by language and region', () => {
  const sample = (conventions) => {
    const format = createFormat(conventions);
    return [
      format.money(425_050, 'EUR'),
      format.day('2027-03-10'),
      format.time('17:05'),
      format.week[0],
    ]
      .join(' | ')
      .replace(/\s/g, ' ');
  };
  expect(sample({ locale: 'en-US', firstWeekday: 7 })).toBe(
    '€4,250.50 | March 10, 2027 | 5:05 PM | 7',
  );
  expect(sample({ locale: 'en-GB', firstWeekday: 1 })).toBe(
    '€4,250.50 | 10 March 2027 | 17:05 | 1',
  );
  expect(sample({ locale: 'de-DE', firstWeekday: 1 })).toBe(
    '4.250,50 € | 10. März 2027 | 17:05 | 1',
  );
});
