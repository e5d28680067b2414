import cases from '@/test/fixtures/pay-cases.json';
import { createTestLedger, parseMoment, PLAIN, WORKDAY } from '@/test/support/scenarios';

import { getYearRange } from './days';
import {
  getYearOverYearChange,
  listDayRecords,
  summarizeDays,
  summarizeMonths,
} from './statistics';

const listYearRecords = (scenario, now) =>
  listDayRecords(
    createTestLedger(scenario),
    getYearRange(Number(now.slice(0, 4))),
    parseMoment(now),
  );

it.each(cases)(
  'agrees with the year total of Live: $name',
  ({ timeZone, now, scenario, expect: expected }) => {
    setTimeZone(timeZone);
    expect(summarizeDays(listYearRecords(scenario, now)).earnedMinor).toBe(expected.year);
  },
);

it('counts only days off that fall on scheduled days', () => {
  const scenario = {
    ...PLAIN,
    holidays: ['2027-01-01', '2027-01-02'],
    vacations: [{ start: '2027-01-01', end: '2027-01-10' }],
  };
  expect(summarizeDays(listYearRecords(scenario, '2027-01-31T12:00'))).toMatchObject({
    holidayCount: 1,
    vacationDayCount: 5,
    workedDayCount: 15,
  });
});

it('nets the time over and under schedule', () => {
  const scenario = { ...PLAIN, overrides: { '2027-01-04': 300, '2027-01-09': 60 } };
  expect(summarizeDays(listYearRecords(scenario, WORKDAY)).overtimeMinutes).toBe(-120);
});

it('splits earnings by month', () => {
  expect(
    summarizeMonths(listYearRecords(PLAIN, WORKDAY))
      .slice(0, 4)
      .map(({ earnedMinor }) => earnedMinor),
  ).toEqual([482_759, 459_770, 163_793, 0]);
});

it('compares a finished year with the year before', () => {
  const salaries = [
    ...PLAIN.salaries,
    { from: '2028-01-01', amountMinor: 6_600_000, period: 'year' },
  ];
  expect(
    getYearOverYearChange(
      createTestLedger({ ...PLAIN, salaries }),
      2028,
      parseMoment('2029-06-01T12:00'),
    ),
  ).toBeCloseTo(0.1, 10);
});

it('has no comparison for the first tracked year', () => {
  expect(getYearOverYearChange(createTestLedger(), 2027, parseMoment(WORKDAY))).toBeUndefined();
});
