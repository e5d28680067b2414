import type { Day } from '@/types/primitives';

import type { Moment } from './clock';
import { addDays, endOfYear, startOfYear } from './days';
import { plus, round, times } from './fraction';
import type { Ledger } from './ledger';
import { shareOf } from './numbers';
import { payPeriodOn } from './payday';
import { getHourlyMinor } from './salary';
import { shownDay, type WorkStatus, workStatus } from './work-status';

/** Fine amounts carry two digits beyond the minor unit, so that they move every second. */
export const FINE_DIGITS = 2;
const FINE = 10 ** FINE_DIGITS;

/** What Live shows at one moment. Amounts are rounded minor units unless named fine. */
export type LiveFigures = {
  now: Moment;
  status: WorkStatus;
  isLastNight: boolean;
  today: number;
  todayFine: number;
  dayProgress: number;
  period: number;
  lastPayday: Day;
  year: number;
  yearForecast: number;
  yearProgress: number;
  hourly: number;
  perSecondFine: number;
};

/** All that stays the same through a date, worked out once so that a tick only adds to it. */
function settle(ledger: Ledger, today: Day) {
  const lastPayday = payPeriodOn(ledger.plan, today).last.day;
  const span = (from: Day) => ({ from, settled: ledger.forecast(from, addDays(today, -2)) });
  return {
    today,
    openDays: [addDays(today, -1), today],
    period: span(lastPayday),
    year: span(startOfYear(today)),
    yearForecast: round(ledger.forecast(startOfYear(today), endOfYear(today))),
  };
}

type Settled = ReturnType<typeof settle>;
const lastSettled = new WeakMap<Ledger, Settled>();

export function liveFigures(ledger: Ledger, now: Moment): LiveFigures {
  const known = lastSettled.get(ledger);
  const base = known?.today === now.day ? known : settle(ledger, now.day);
  lastSettled.set(ledger, base);

  const earnedOn = (date: Day) => times(ledger.day(date).rate, ledger.secondsWorked(date, now));
  const toDate = ({ from, settled }: Settled['year']) =>
    round(
      base.openDays
        .filter((date) => date >= from)
        .map(earnedOn)
        .reduce(plus, settled),
    );

  const day = shownDay(ledger, now);
  const { rate, minutes } = ledger.day(day);
  const seconds = ledger.secondsWorked(day, now);
  const year = toDate(base.year);

  return {
    now,
    status: workStatus(ledger, now),
    isLastNight: day !== now.day,
    today: round(times(rate, seconds)),
    todayFine: round(times(rate, seconds * FINE)),
    dayProgress: shareOf(seconds, minutes * 60),
    period: toDate(base.period),
    lastPayday: base.period.from,
    year,
    yearForecast: base.yearForecast,
    yearProgress: shareOf(year, base.yearForecast),
    hourly: getHourlyMinor(rate),
    perSecondFine: round(times(rate, FINE)),
  };
}
