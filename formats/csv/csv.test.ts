import fc from 'fast-check';

import { LIMITS } from '@/constants/limits';
import { refreshLocale } from '@/context/locale-store';
import { createFormat } from '@/i18n/format';
import { getSelectedOptions, hasOptions } from '@/rules/property-options';
import { anyDay } from '@/test/support/arbitraries';
import { createIdGenerator } from '@/test/support/databases';

import { buildImport } from './build-import';
import { detectColumns, needsDateOrder } from './detect-columns';
import { readCsv } from './read-csv';
import { writeCsv } from './write-csv';

const detectPlan = (text) => detectColumns(readCsv(new TextEncoder().encode(text)), '.');

function resolveValue(property, value) {
  return hasOptions(property.type) && value
    ? getSelectedOptions(property, value).map(({ name }) => name)
    : value;
}

/** Imports `text` and returns each property as `name:type` and each row as a list of values. */
async function importText(text) {
  const { properties, rows } = await buildImport(detectPlan(text), createIdGenerator());
  return {
    columns: properties.map(({ name, type }) => `${name}:${type}`),
    rows: rows.map(({ title, values }) => [
      title,
      ...properties.map((property) => resolveValue(property, values[property.id])),
    ]),
    pages: rows.map(({ blocks }) => blocks.map(({ content }) => content).join('')),
  };
}

const CLEAN = 'Name,Amount,Date,Paid\nRent,1250.5,2027-03-10,Yes\nTea,-3,2027-03-25,No\n';

beforeAll(() => refreshLocale());

it('imports a clean file', async () => {
  expect(await importText(CLEAN)).toMatchObject({
    columns: ['Amount:number', 'Date:date', 'Paid:checkbox'],
    rows: [
      ['Rent', 1250.5, '2027-03-10', true],
      ['Tea', -3, '2027-03-25', undefined],
    ],
  });
});

it.each([
  ['a byte order mark', `\ufeff${CLEAN}`],
  ['CRLF line ends', CLEAN.replaceAll('\n', '\r\n')],
  ['mixed line ends', CLEAN.replace('\n', '\r')],
  ['tabs', CLEAN.replaceAll(',', '\t')],
  ['empty rows', CLEAN.replaceAll('\n', '\n,,,\n\n')],
  ['trailing delimiters', CLEAN.replaceAll('\n', ',\n')],
  ['a title line', `Expenses, March\n\n${CLEAN}`],
  ['a padded title line', `Expenses,,,\n${CLEAN}`],
  ['a row of column groups', `Item,Payment,,Status\n${CLEAN}`],
  ['a total row', `${CLEAN}Total,1247.5,,`],
  ['a separator directive', `sep=;\n${CLEAN.replaceAll(',', ';')}`],
  [
    'German Excel conventions',
    'Name;Amount;Date;Paid\nRent;1.250,50;10.03.2027;WAHR\nTea;-3;25.03.2027;FALSCH',
  ],
  [
    'Notion conventions',
    'Name,Amount,Date,Paid\nRent,"1,250.50","March 10, 2027",Yes\nTea,-3,"March 25, 2027",No',
  ],
  [
    'Google Sheets conventions',
    'Name,Amount,Date,Paid\nRent,1250.50,3/10/2027,TRUE\nTea,(3.00),3/25/2027,FALSE',
  ],
])('imports a file with %s like the clean file', async (_, text) => {
  expect(await importText(text)).toEqual(await importText(CLEAN));
});

it.each([
  ['leading zeros as text', 'Name,Code\nA,007\nB,12', 'Code:text', '007'],
  ['comma-separated tags', 'Name,Tags\nA,"x, y"\nB,y', 'Tags:tags', ['x', 'y']],
  ['repeated values as a status', 'Name,Step\nA,Open\nB,Open', 'Step:status', ['Open']],
  ['a currency sign into the name', 'Name,Price\nA,$4.50\nB,-$2', 'Price ($):number', 4.5],
  ['mixed currencies as text', 'Name,Price\nA,$4\nB,€2', 'Price:text', '$4'],
  ['a time of day as text', 'Name,At\nA,2027-03-10 14:30', 'At:text', '2027-03-10 14:30'],
  ['a quoted line break', 'Name,Note\nA,"one\r\ntwo"', 'Note:text', 'one\ntwo'],
  ['1.234 by the other values of its column', 'Name,N\nA,1.234\nB,"2,5"', 'N:number', 1234],
])('imports %s', async (_, text, column, value) => {
  const { columns, rows } = await importText(text);
  expect([columns[0], rows[0][1]]).toEqual([column, value]);
});

it('names empty, repeated and missing headers', async () => {
  expect((await importText('Name,,Note,Note\nA,b,c,d,e')).columns).toEqual([
    'Column 2:text',
    'Note:text',
    'Note 2:text',
    'Column 5:text',
  ]);
});

it('keeps the first row of a file without a header', async () => {
  expect((await importText('Rent,2027-03-10\nTea,2027-03-11')).rows).toHaveLength(2);
});

it('keeps a last row named Total that is not the sum', async () => {
  expect((await importText(`${CLEAN}Total,60,,`)).rows).toHaveLength(3);
});

it('skips a total row whose thousands are grouped with a point', async () => {
  expect((await importText('Name;Betrag\nMiete;1.250\nTee;3\nSumme;1.253')).rows).toEqual([
    ['Miete', 1250],
    ['Tee', 3],
  ]);
});

it('reports the lines that it skipped', () => {
  expect(detectPlan(`Expenses\n${CLEAN}Total,1247.5,,`).skippedLines).toEqual([
    'Expenses',
    'Total 1247.5',
  ]);
});

it('does not split a single column at its commas', async () => {
  expect((await importText('Name\nSmith, John\nDoe, Jane')).rows).toEqual([
    ['Smith, John'],
    ['Doe, Jane'],
  ]);
});

it('requires a date order when day and month could be swapped', () => {
  expect(needsDateOrder(detectPlan('Name,Date\nA,03/04/2027').columns[1])).toBe(true);
});

it('keeps the full text of an overlong title in the page', async () => {
  const title = 'x'.repeat(200);
  expect(await importText(`Name\n${title}`)).toMatchObject({
    rows: [[`${'x'.repeat(79)}…`]],
    pages: [title],
  });
});

it('keeps the full text of an overlong value in the page', async () => {
  const note = '🌊'.repeat(40_000);
  expect((await importText(`Name,Note\nA,${note}`)).pages[0] === `Note: ${note}`).toBe(true);
});

it.each([
  ['Windows-1252', Buffer.from('Name\nCafé', 'latin1'), 'csv.problems.encoding'],
  ['UTF-16', Buffer.from('Name\nA', 'utf16le'), 'csv.problems.encoding'],
  ['no content', Buffer.from('\n,,\n'), 'csv.problems.empty'],
  [
    'an unclosed quote',
    Buffer.from('Name,Note\nA,ok\nB,"open\nC,x'),
    'csv.problems.quotes {"line":3}',
  ],
  ['too many rows', Buffer.from('A\n'.repeat(LIMITS.entries + 2)), 'tooManyEntries'],
  ['too many columns', Buffer.from('A,'.repeat(LIMITS.properties + 2)), 'tooManyProperties'],
])('rejects a file with %s', (_, bytes, message) => {
  expect(() => readCsv(new Uint8Array(bytes))).toThrow(message);
});

describe.each(['en-US', 'de-DE'])('export in %s', (locale) => {
  const format = createFormat({ locale, firstWeekday: 1 });
  const properties = ['number', 'date', 'checkbox'].map((type) => ({
    id: type,
    name: type,
    type,
    options: [],
  }));

  it.each(['=1+1', '+A1', '-A1', '@SUM(A1)', '=1\n+1'])('escapes the formula %j', (title) => {
    expect(writeCsv([], [{ title, values: {} }], format)).toContain(`"'${title}"`);
  });

  it('imports back the same', async () => {
    const anyTitle = fc
      .string({ unit: fc.constantFrom(...'a1 ,;"\'=-é🌊'), minLength: 1 })
      .map((title) => title.trim());
    const anyRow = fc.tuple(
      anyTitle,
      fc.integer({ min: -9999, max: 9999 }).map((value) => value / 1000),
      anyDay,
      fc.constantFrom(true, undefined),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(anyRow, { minLength: 1 }), async (rows) => {
        const entries = rows.map(([title, number, date, checkbox]) => ({
          title,
          values: { number, date, checkbox },
        }));
        expect((await importText(writeCsv(properties, entries, format))).rows).toEqual(rows);
      }),
      { numRuns: 300 },
    );
  });
});
