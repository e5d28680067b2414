import fc from 'fast-check';

import { createNumberFormat } from '@/i18n/number-format';

import { readAmount } from './typed-amount';

describe.each(['.', ','])('where the decimal mark is %s', (decimalMark) => {
  const read = (typed, currency = 'EUR') => readAmount(typed, { currency, decimalMark });

  it.each([
    '4.250,50',
    '4,250.50',
    '4 250,50',
    "4'250.50",
    '4’250.50',
    '4\u202f250,5',
    '4250.5',
    ' 4.250,50 € ',
    'CHF 4250.50',
    '４２５０．５０',
  ])('reads %s as 4250.50', (typed) => {
    expect(read(typed)).toEqual({ value: 425_050 });
  });

  it.each([
    '€60.000',
    '60,000',
    '$ 60000',
    '60.000,-',
    'Fr. 60’000.–',
    '60k',
    '60000 euro',
    '60,000.00',
    '60000.',
  ])('reads %s as 60000', (typed) => {
    expect(read(typed)).toEqual({ value: 6_000_000 });
  });

  it.each([
    ['12,34,567', 'INR', 123_456_700],
    ["1'250,000.50", 'MXN', 125_000_050],
    ['6,000,000', 'JPY', 6_000_000],
    ['4.00', 'JPY', 4],
    [',5', 'EUR', 50],
    ['100.000.000', 'EUR', 10_000_000_000],
  ])('reads %s in %s', (typed, currency, value) =>
    expect(read(typed, currency)).toEqual({ value }),
  );

  it.each([
    [' ', 'Empty'],
    ['lots', 'Unreadable'],
    ['1.2.3', 'Unreadable'],
    ['4,25,0', 'Unreadable'],
    ['1e5', 'Unreadable'],
    ['50-60', 'Unreadable'],
    ['42 50', 'Unreadable'],
    ['4250.505', 'Decimals'],
    ['1000.000', 'Decimals'],
    ['0,00', 'NotPositive'],
    ['-5', 'NotPositive'],
    ['100000000.01', 'TooLarge'],
  ])('refuses %j', (typed, problem) =>
    expect(read(typed)).toEqual({ problem: `problems.amount${problem}` }),
  );
});

it('reads back whatever it writes, in any region and currency', () => {
  const locales = fc.constantFrom(
    'en-US',
    'de-DE',
    'de-CH',
    'de-AT',
    'it-IT',
    'es-ES',
    'es-MX',
    'en-IN',
    'en-ZA',
  );
  fc.assert(
    fc.property(
      locales,
      fc.constantFrom('EUR', 'JPY', 'KWD'),
      fc.integer({ min: 1, max: 100_000_000 }),
      (locale, currency, value) => {
        const format = createNumberFormat(locale);
        for (const text of [format.money(value, currency), format.typedMoney(value, currency)]) {
          expect(readAmount(text, { currency, decimalMark: format.decimalMark() })).toEqual({
            value,
          });
        }
      },
    ),
    { numRuns: 400 },
  );
});
