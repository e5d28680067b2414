import fc from 'fast-check';

import cases from '@/test/fixtures/pay-cases.json';
import {
  anyDay,
  anyInstant,
  anyPlan,
  anySalary,
  anyShifts,
  TIME_ZONES,
} from '@/test/support/arbitraries';
import { NIGHTS, PLAIN, planOf, working } from '@/test/support/scenarios';

import { momentAt } from './clock';
import { addDays, startOfYear } from './days';
import { round, times } from './fraction';
import { withChange } from './history';
import { createLedger } from './ledger';
import { liveFigures } from './live';
import { payPeriodOn } from './payday';
import { annualMinor } from './salary';

const at = (time) => momentAt(new Date(time).getTime());
const figuresAt = (scenario, time) => liveFigures(createLedger(planOf(scenario)), at(time));

it.each(cases)('$name', ({ timeZone, now, scenario, expect: expected }) => {
  setTimeZone(timeZone);
  const figures = figuresAt(scenario, now);
  const { today, period, year, hourly, lastPayday } = figures;
  const nextPayday = payPeriodOn(planOf(scenario), figures.now.day).next.day;
  expect(expected).toMatchObject({ today, period, year, hourly, lastPayday, nextPayday });
});

describe.each(TIME_ZONES)('in %s', (zone) => {
  beforeEach(() => setTimeZone(zone));

  it('pays exactly the salary over an unchanged year', () => {
    fc.assert(
      fc.property(anyPlan, (plan) => {
        const ledger = createLedger({ ...plan, manualMinutes: {} });
        const year = ledger.earned('2028-01-01', '2028-12-31', at('2029-01-02T00:00:00'));
        expect(year.over).toBe(BigInt(annualMinor(plan.salaries[0])) * year.under);
      }),
    );
  });

  it('never lets the total fall as time passes', () => {
    fc.assert(
      fc.property(anyPlan, anyInstant, (plan, start) => {
        const ledger = createLedger(plan);
        const totals = Array.from({ length: 80 }, (_, step) =>
          momentAt(start + step * 2_220_000),
        ).map((now) => round(ledger.earned(plan.trackingStart, now.day, now)));
        expect(totals).toEqual([...totals].sort((a, b) => a - b));
      }),
    );
  });

  it('has a wall clock that never runs back', () => {
    const readings = Array.from({ length: 366 * 72 }, (_, step) =>
      momentAt(Date.UTC(2027, 0, 1) + step * 1_200_000),
    ).map(({ day, second }) => `${day} ${String(second).padStart(5, '0')}`);
    expect(readings.filter((reading, index) => reading < readings[index - 1])).toEqual([]);
  });

  it('leaves earlier days alone after a new salary and schedule', () => {
    fc.assert(
      fc.property(anyPlan, anyDay, anySalary, anyShifts, (plan, from, salary, shifts) => {
        const earlier = { ...plan, trackingStart: '2026-06-01' };
        const changed = {
          ...earlier,
          salaries: withChange(plan.salaries, { ...salary, from }),
          schedules: withChange(plan.schedules, { shifts, from }),
        };
        const before = (terms) =>
          round(
            times(
              createLedger(terms).earned(
                '2026-06-01',
                addDays(from, -1),
                at('2029-06-01T12:00:00'),
              ),
              100,
            ),
          );
        expect(before(changed)).toBe(before(earlier));
      }),
    );
  });

  it('shows the same totals as the ledger', () => {
    fc.assert(
      fc.property(anyPlan, anyInstant, (plan, instant) => {
        const [ledger, now] = [createLedger(plan), momentAt(instant)];
        const { period, year, lastPayday } = liveFigures(ledger, now);
        expect([period, year]).toEqual(
          [lastPayday, startOfYear(now.day)].map((from) =>
            round(ledger.earned(from, now.day, now)),
          ),
        );
      }),
    );
  });
});

describe('night shifts', () => {
  const everyNight = working({ ...NIGHTS, weekdays: [1, 2, 3, 4, 5, 6, 7] });
  beforeEach(() => setTimeZone('Europe/Berlin'));

  it('holds through the repeated hour, and pays the same night', () => {
    const today = (time) => figuresAt(everyNight, time).today;
    expect(today('2027-10-31T02:10:00+01:00')).toBe(10_274);
    expect(today('2027-10-31T02:50:00+01:00')).toBe(10_274);
    expect(today('2027-10-31T12:00:00')).toBe(today('2027-10-30T12:00:00'));
  });

  it('shows last night until tonight begins', () => {
    expect(figuresAt(everyNight, '2027-03-10T21:59:00')).toMatchObject({
      isLastNight: true,
      today: 16_438,
      status: { changesIn: 60 },
    });
    expect(figuresAt(everyNight, '2027-03-10T22:00:00')).toMatchObject({
      isLastNight: false,
      today: 0,
      status: { kind: 'working' },
    });
  });
});

it('does no more work in a tick with twenty years of history', () => {
  function callsPerTick(trackingStart) {
    const ledger = createLedger(planOf({ ...PLAIN, trackingStart }));
    liveFigures(ledger, at('2027-03-10T10:00:00'));
    const spies = ['day', 'forecast', 'earned'].map((name) => jest.spyOn(ledger, name));
    liveFigures(ledger, at('2027-03-10T10:00:01'));
    return spies.map((spy) => spy.mock.calls.length);
  }
  expect(callsPerTick('2007-01-01')).toEqual([callsPerTick('2027-01-01')[0], 0, 0]);
});
