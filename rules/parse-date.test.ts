import { parseDate } from './parse-date';

it.each([
  '2027-03-10',
  '2027/3/10',
  '2027-03-10 00:00:00',
  '10.03.2027',
  '10.3.2027',
  '10.03.27',
  '10/03/2027',
  'March 10, 2027',
  'Mar. 10th, 2027',
  '10 March 2027',
  '10. März 2027',
  '10 marzo 2027',
  '10 de marzo de 2027',
  '10-Mar-27',
])('parses "%s"', (text) => {
  expect(parseDate(text, 'dayFirst')).toBe('2027-03-10');
});

it('applies the month-first order to slashed dates only', () => {
  expect(['03/10/2027', '10.03.2027'].map((text) => parseDate(text, 'monthFirst'))).toEqual([
    '2027-03-10',
    '2027-03-10',
  ]);
});

it.each(['2027-02-31', '31.04.2027', '1.2.10', 'Smarch 1, 2027', 'March 10, 2027 3:00 PM'])(
  'rejects "%s"',
  (text) => {
    expect(parseDate(text, 'dayFirst')).toBeUndefined();
  },
);
