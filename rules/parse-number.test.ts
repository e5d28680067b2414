import fc from 'fast-check';

import { parseNumber, stringifyNumber } from './parse-number';

it.each([
  ['12,50', '.', 12.5],
  ['-1.234,5', '.', -1234.5],
  ['−3', ',', -3],
  ['1.234', '.', 1.234],
  ['1.234', ',', 1234],
  ['１２', '.', 12],
  ['.5', ',', 0.5],
])('parses "%s" with decimal mark "%s"', (text, decimalMark, expected) => {
  expect(parseNumber(text, decimalMark)).toEqual({ value: expected });
});

it.each(['', 'abc', '1.2.3', '1e5', '12 kg'])('rejects "%s"', (text) => {
  expect(parseNumber(text, '.').problem).toBe('databases.problems.number');
});

it('rejects more digits than a double represents exactly', () => {
  expect(parseNumber('1234567890123456', '.').problem).toBe('databases.problems.numberDigits');
});

it('parses its own string form', () => {
  fc.assert(
    fc.property(
      fc.integer(),
      fc.nat(12),
      fc.constantFrom('.', ','),
      (digits, decimals, decimalMark) => {
        const value = Number(`${digits}e-${decimals}`);
        expect(parseNumber(stringifyNumber(value, decimalMark), decimalMark)).toEqual({ value });
      },
    ),
  );
});
