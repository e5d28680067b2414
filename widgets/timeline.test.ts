import fc from 'fast-check';

import { refreshLocale } from '@/context/locale-store';
import { i18n } from '@/i18n';
import { createFormat } from '@/i18n/format';
import { momentAt } from '@/rules/clock';
import { createLedger } from '@/rules/ledger';
import { liveFigures } from '@/rules/live';
import { workStatus } from '@/rules/work-status';
import { anyInstant, anyPlan, TIME_ZONES } from '@/test/support/arbitraries';
import { createTestLedger, parseInstant, PLAIN, WORKDAY } from '@/test/support/scenarios';

import { buildTimeline } from './timeline';

const format = createFormat({ locale: 'en-US', uses24HourClock: true, firstWeekday: 7 });

function buildEntries(now, { scenario = PLAIN, isMasked = false } = {}) {
  return buildTimeline(
    { ledger: createTestLedger(scenario), milestones: {}, isMasked, format },
    parseInstant(now),
  );
}

const findEntryAt = (entries, instant) => entries.findLast(({ timestamp }) => timestamp <= instant);

beforeAll(() => refreshLocale());
beforeEach(() => setTimeZone('Europe/Berlin'));

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  function assertForAnyTimeline(assertion) {
    setTimeZone(timeZone);
    fc.assert(
      fc.property(anyPlan, anyInstant, (plan, startInstant) => {
        const ledger = createLedger(plan);
        assertion(
          ledger,
          buildTimeline({ ledger, milestones: {}, isMasked: false, format }, startInstant),
        );
      }),
      { numRuns: 15 },
    );
  }

  it('equals Live at the time of each entry', () => {
    assertForAnyTimeline((ledger, entries) => {
      for (const { timestamp, small } of entries.slice(0, -1)) {
        expect(small[0].figure).toBe(
          format.money(liveFigures(ledger, momentAt(timestamp)).today, 'USD'),
        );
      }
    });
  });

  it('keeps the work status of Live until the next entry', () => {
    assertForAnyTimeline((ledger, entries) => {
      for (const { timestamp } of entries.slice(1)) {
        const { kind } = workStatus(ledger, momentAt(timestamp - 1000));
        expect(findEntryAt(entries, timestamp - 1000).small[0].detail).toContain(
          i18n.t(`live.${kind}`),
        );
      }
    });
  });
});

it('steps by 15 minutes during the first shift', () => {
  expect(buildEntries('2027-03-10T10:05:00')[1].small[0]).toMatchObject({
    figure: '$35.92',
    detail: 'Working\nAs of 10:15',
  });
});

it('shows payday without being republished', () => {
  const entry = findEntryAt(buildEntries('2027-03-19T10:00'), parseInstant('2027-03-31T00:00'));
  expect(entry.medium[0]).toMatchObject({ figure: 'Today', detail: 'Next payday: Fri, Apr 30' });
});

it('ends with a request to open the app, within 150 entries', () => {
  const entries = buildEntries(WORKDAY);
  expect(entries.length).toBeLessThanOrEqual(150);
  expect(entries.at(-1).small[0]).toMatchObject({
    figure: '',
    detail: 'Open Paytide to update this widget.',
  });
});

it('is independent of the salary when masked', () => {
  const scenario = { ...PLAIN, salaries: [{ ...PLAIN.salaries[0], amountMinor: 99_000_000 }] };
  expect(buildEntries(WORKDAY, { scenario, isMasked: true })).toEqual(
    buildEntries(WORKDAY, { isMasked: true }),
  );
});

it.each([false, true])('contains no null or undefined value when isMasked is %s', (isMasked) => {
  expect(
    JSON.stringify(buildEntries(WORKDAY, { isMasked }), (_, value) => value ?? null),
  ).not.toContain('null');
});
