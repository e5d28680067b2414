import { parseInstant, PLAIN, planOf, WORKDAY } from '@/test/support/scenarios';

import { buildReminders } from './reminders';

const ALL_ENABLED = { notify5: true, notify3: true, notify0: true, notifyTime: '09:00' };
const listInstants = (settings, now) =>
  buildReminders(planOf(PLAIN), settings, parseInstant(now)).map(({ instant }) => instant);

it('keeps the wall-clock time across a daylight saving change', () => {
  expect(listInstants(ALL_ENABLED, WORKDAY).slice(0, 3)).toEqual(
    ['2027-03-26T09:00', '2027-03-28T09:00', '2027-03-31T09:00'].map(parseInstant),
  );
});

it('covers twelve paydays', () => {
  expect(listInstants(ALL_ENABLED, WORKDAY)).toHaveLength(36);
});

it('keeps the payday reminder when rescheduled early on payday', () => {
  expect(listInstants(ALL_ENABLED, '2027-03-31T07:00')[0]).toBe(parseInstant('2027-03-31T09:00'));
});

it('omits reminders whose time has passed', () => {
  expect(listInstants(ALL_ENABLED, '2027-03-31T09:00')[0]).toBe(parseInstant('2027-04-25T09:00'));
});

it('omits disabled reminder types', () => {
  const settings = { ...ALL_ENABLED, notify5: false, notify0: false };
  expect(listInstants(settings, WORKDAY).slice(0, 2)).toEqual(
    ['2027-03-28T09:00', '2027-04-27T09:00'].map(parseInstant),
  );
});
