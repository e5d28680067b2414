import { type Moment, momentAt, sleepFor } from '@/rules/clock';
import { MS_PER_DAY } from '@/rules/days';
import type { Ledger } from '@/rules/ledger';
import { type WorkStatus, workStatus } from '@/rules/work-status';

const FINE_STEP_MINUTES = 15;
// After the first day, hourly entries stretch the limited timeline over about two weeks.
const COARSE_STEP_MINUTES = 60;
const HORIZON_MS = 21 * MS_PER_DAY;

function getStateKey({ day }: Moment, status: WorkStatus): string {
  return `${day} ${status.kind === 'off' ? status.reason : status.kind}`;
}

/** Returns `startInstant`, then each change of date or work status, and regular steps while working. */
export function listEntryTimes(ledger: Ledger, startInstant: number, maxCount: number): number[] {
  const times: number[] = [];
  let previousKey: string | undefined;
  let instant = startInstant;
  while (times.length < maxCount && instant < startInstant + HORIZON_MS) {
    const now = momentAt(instant);
    const status = workStatus(ledger, now);
    const key = getStateKey(now, status);
    const stepSeconds =
      60 * (instant - startInstant < MS_PER_DAY ? FINE_STEP_MINUTES : COARSE_STEP_MINUTES);
    const isWorking = status.kind === 'working';
    if (key !== previousKey || (isWorking && now.second % stepSeconds === 0)) times.push(instant);
    previousKey = key;
    const untilStep = isWorking ? stepSeconds - (now.second % stepSeconds) : Infinity;
    instant += sleepFor(Math.min(status.changesIn, untilStep), instant);
  }
  return times;
}
