import { parseMoment, PLAIN, planOf } from '@/test/support/scenarios';

import { getPaydayCountdown, getRegularPayment } from './payday-countdown';

const getCountdown = (now) => getPaydayCountdown(planOf(PLAIN), parseMoment(now));

it('counts down to 00:00 on payday', () => {
  expect(getCountdown('2027-03-10T10:15:00')).toMatchObject({ days: 20, hours: 13, minutes: 45 });
});

it('shows one minute during the last seconds', () => {
  expect(getCountdown('2027-03-30T23:59:59')).toMatchObject({
    days: 0,
    hours: 0,
    minutes: 1,
    isPayday: false,
  });
});

it('reports payday all day, with the next one', () => {
  expect(getCountdown('2027-03-31T23:59:00')).toMatchObject({
    isPayday: true,
    next: { day: '2027-04-30' },
  });
});

it('measures progress as elapsed time over period length', () => {
  expect(getCountdown('2027-04-15T00:00:00').progress).toBe(0.5);
});

it.each([
  ['lastDayOfMonth', 500_000],
  ['twiceMonthly', 250_000],
  ['biweekly', 230_769],
  ['weekly', 115_385],
])('divides 60,000 a year into a %s payment of %i', (kind, expected) => {
  expect(getRegularPayment({ ...PLAIN, payRule: { kind } }, '2027-03-31')).toBe(expected);
});

it('expects the monthly amount with 14 payments a year', () => {
  const salaries = [
    { from: '2027-01-01', amountMinor: 210_000, period: 'month', paymentsPerYear: 14 },
  ];
  expect(getRegularPayment({ ...PLAIN, salaries }, '2027-03-31')).toBe(210_000);
});
