import type { Day, Time } from '@/types/primitives';

import { type Moment, SECONDS_PER_DAY, timeOf } from './clock';
import { addDays } from './days';
import { isNightShift, type Ledger } from './ledger';
import { finishOf } from './shifts';

export type OffReason =
  'notStarted' | 'noPaidTime' | 'beforeShift' | 'done' | 'off' | 'holiday' | 'vacation';

export type WorkStatus = {
  /** Seconds on the wall clock until this status, or the date, changes. */
  changesIn: number;
} & (
  | { kind: 'working'; minutesLeft: number }
  | { kind: 'break'; until: Time }
  | { kind: 'off'; reason: OffReason }
);

const FURTHEST_NEXT_START = 400;

/** The date whose shift Live shows: today, or last night's until today's own begins. */
export function shownDay(ledger: Ledger, now: Moment): Day {
  const yesterday = addDays(now.day, -1);
  if (yesterday < ledger.plan.trackingStart || !isNightShift(ledger.day(yesterday).shift))
    return now.day;
  const { shift } = ledger.day(now.day);
  return shift && now.second >= shift.start * 60 ? now.day : yesterday;
}

export function workStatus(ledger: Ledger, now: Moment): WorkStatus {
  const day = shownDay(ledger, now);
  const { kind, shift, minutes, rate } = ledger.day(day);
  const untilMidnight = SECONDS_PER_DAY - now.second;

  function off(reason: OffReason): WorkStatus {
    const untilStart = (ledger.day(now.day).shift?.start ?? 0) * 60 - now.second;
    return { kind: 'off', reason, changesIn: untilStart > 0 ? untilStart : untilMidnight };
  }

  if (day < ledger.plan.trackingStart) return off('notStarted');
  if (rate.over === 0n) return off('noPaidTime');
  if (!shift || minutes === 0) return off(kind === 'work' ? 'off' : kind);

  const second = now.second + (day === now.day ? 0 : SECONDS_PER_DAY);
  const untilFinish = finishOf(shift, minutes) * 60 - second;
  const untilBreak = shift.breakStart * 60 - second;
  const untilBreakEnd = shift.breakEnd * 60 - second;

  if (second < shift.start * 60) return off('beforeShift');
  if (untilFinish <= 0) return off('done');
  if (untilBreak <= 0 && untilBreakEnd > 0) {
    return {
      kind: 'break',
      until: timeOf(shift.breakEnd),
      changesIn: Math.min(untilBreakEnd, untilMidnight),
    };
  }
  const hasBreakAhead = untilBreak > 0 && shift.breakEnd > shift.breakStart;
  return {
    kind: 'working',
    minutesLeft: Math.ceil(untilFinish / 60),
    changesIn: Math.min(hasBreakAhead ? untilBreak : Infinity, untilFinish, untilMidnight),
  };
}

/** When the counter next starts, if it does within about a year. */
export function nextStart(ledger: Ledger, now: Moment): { day: Day; time: Time } | undefined {
  const first = now.day > ledger.plan.trackingStart ? now.day : ledger.plan.trackingStart;
  for (let ahead = 0; ahead < FURTHEST_NEXT_START; ahead++) {
    const day = addDays(first, ahead);
    const { shift, minutes } = ledger.day(day);
    if (shift && minutes > 0 && (day > now.day || shift.start * 60 > now.second)) {
      return { day, time: timeOf(shift.start) };
    }
  }
  return undefined;
}
