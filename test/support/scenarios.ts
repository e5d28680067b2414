import { momentAt } from '@/rules/clock';
import { createLedger } from '@/rules/ledger';

export const NINE_TO_FIVE = {
  weekdays: [1, 2, 3, 4, 5],
  start: '09:00',
  end: '17:00',
  breakMinutes: 0,
};
export const NIGHTS = { ...NINE_TO_FIVE, start: '22:00', end: '06:00', endsNextDay: true };

/** 60,000 a year over 261 workdays: 229.885… a day and 28.735… an hour. */
export const PLAIN = {
  currency: 'USD',
  trackingStart: '2027-01-01',
  salaries: [{ from: '2027-01-01', amountMinor: 6_000_000, period: 'year' }],
  schedules: [{ from: '2027-01-01', shifts: [NINE_TO_FIVE] }],
  payRule: { kind: 'lastDayOfMonth' },
};

/** A Wednesday, one hour into the day. */
export const WORKDAY = '2027-03-10T10:00:00';

export const working = (...shifts) => ({ ...PLAIN, schedules: [{ from: '2027-01-01', shifts }] });

/** A scenario as the rules take it. */
export function planOf({ holidays = [], vacations = [], overrides = {}, ...terms }) {
  return {
    ...terms,
    holidays: holidays.map((date) => ({ date })),
    vacations,
    manualMinutes: overrides,
  };
}

/** Parses a local date and time, such as `2027-03-10T10:00:00`, to epoch milliseconds. */
export const parseInstant = (localTime) => new Date(localTime).getTime();
export const parseMoment = (localTime) => momentAt(parseInstant(localTime));
export const createTestLedger = (scenario = PLAIN) => createLedger(planOf(scenario));
