import { NINE_TO_FIVE, planOf, working } from '@/test/support/scenarios';

import { momentAt } from './clock';
import { createLedger } from './ledger';
import { nextStart, workStatus } from './work-status';

const lunch = working({ ...NINE_TO_FIVE, breakMinutes: 30, breakStart: '12:00' });
const ask = (rule, change, time) =>
  rule(
    createLedger(planOf({ ...lunch, ...change })),
    momentAt(new Date(`2027-03-${time}`).getTime()),
  );

it.each([
  ['10T08:00', {}, { kind: 'off', reason: 'beforeShift', changesIn: 3600 }],
  ['10T11:00', {}, { kind: 'working', minutesLeft: 360, changesIn: 3600 }],
  ['10T12:00', {}, { kind: 'break', until: '12:30', changesIn: 1800 }],
  ['10T17:00', {}, { kind: 'off', reason: 'done', changesIn: 7 * 3600 }],
  ['10T17:00', { overrides: { '2027-03-10': 510 } }, { kind: 'working', minutesLeft: 60 }],
  ['10T12:10', { overrides: { '2027-03-10': 180 } }, { kind: 'off', reason: 'done' }],
  ['13T11:00', {}, { kind: 'off', reason: 'off' }],
  ['10T11:00', { holidays: ['2027-03-10'] }, { reason: 'holiday' }],
  ['10T11:00', { trackingStart: '2027-04-01' }, { reason: 'notStarted' }],
  [
    '10T11:00',
    { vacations: [{ start: '2027-01-01', end: '2027-12-31' }] },
    { reason: 'noPaidTime' },
  ],
])('on March %s with %j is %j', (time, change, expected) => {
  expect(ask(workStatus, change, time)).toMatchObject(expected);
});

it('finds the next start past a weekend and a holiday', () => {
  expect(ask(nextStart, { holidays: ['2027-03-15'] }, '12T18:00')).toEqual({
    day: '2027-03-16',
    time: '09:00',
  });
});
