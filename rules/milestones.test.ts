import fc from 'fast-check';

import cases from '@/test/fixtures/pay-cases.json';
import { anyInstant, anyPlan } from '@/test/support/arbitraries';
import { createTestLedger, parseInstant, PLAIN, WORKDAY } from '@/test/support/scenarios';

import { toInstant } from './clock';
import { createLedger } from './ledger';
import { getMilestoneStatus } from './milestones';

const listReachedDays = ({ reached }) => Object.values(reached).map(({ day }) => day);
const LOW_SALARY = { ...PLAIN, salaries: [{ ...PLAIN.salaries[0], amountMinor: 100 }] };

beforeEach(() => setTimeZone('Europe/Berlin'));

it.each(cases)('dates the badges: $name', ({ timeZone, now, scenario, expect: expected }) => {
  setTimeZone(timeZone);
  const status = getMilestoneStatus(createTestLedger(scenario), {}, parseInstant(now));
  expect(listReachedDays(status)).toEqual(expected.milestoneDates);
});

it('forecasts the exact second of the next crossing', () => {
  setTimeZone('UTC');
  fc.assert(
    fc.property(anyPlan, anyInstant, (plan, nowInstant) => {
      const ledger = createLedger({ ...plan, manualMinutes: {} });
      const { next } = getMilestoneStatus(ledger, {}, nowInstant);
      fc.pre(next?.crossing !== undefined);
      const crossingInstant = toInstant(next.crossing.moment);
      expect(getMilestoneStatus(ledger, {}, crossingInstant - 1000).newKeys).not.toContain(
        next.key,
      );
      expect(getMilestoneStatus(ledger, {}, crossingInstant).newKeys).toContain(next.key);
    }),
  );
});

it('keeps stored badges after the salary is lowered', () => {
  const { reached } = getMilestoneStatus(createTestLedger(), {}, parseInstant(WORKDAY));
  const status = getMilestoneStatus(createTestLedger(LOW_SALARY), reached, parseInstant(WORKDAY));
  expect(status).toMatchObject({ reached, newKeys: [], next: { key: 'm5' } });
});

it('treats a badge dated in the future as locked', () => {
  const { reached } = getMilestoneStatus(
    createTestLedger(),
    {},
    parseInstant('2030-01-01T00:00:00'),
  );
  const status = getMilestoneStatus(createTestLedger(), reached, parseInstant(WORKDAY));
  expect(Object.keys(status.reached)).toEqual(['m1', 'm2', 'm3', 'm4']);
});

it('has no forecast for a badge beyond the last supported year', () => {
  const status = getMilestoneStatus(
    createTestLedger(LOW_SALARY),
    {},
    parseInstant('2029-01-01T00:00:00'),
  );
  expect(status.next).toMatchObject({ key: 'm2', crossing: undefined });
});
