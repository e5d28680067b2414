import type { Language } from '@/constants/languages';
import { LIMITS } from '@/constants/limits';
import type { DaysOff, HolidaySubscription } from '@/types/calendar';
import { type HolidayTable, NO_DATE } from '@/types/holiday-table';
import type { Day } from '@/types/primitives';

import { daysBetween, partsOf } from './days';
import { createRange } from './numbers';
import { truncateText } from './text';

/** `key` is the same in every year and language, and is shared with the substitute day. */
export type PublicHoliday = { key: string; date: Day; name: string };

const SUBSTITUTE_SUFFIX = ' (substitute day)';

export function findHolidayRegion(table: HolidayTable, regionId: string | undefined) {
  const country = table.countries.find(({ code }) => code === regionId?.slice(0, 2));
  const region = country?.regions.find(({ id }) => id === regionId) ?? country?.regions[0];
  return country && region && { country, region };
}

/** Returns the holidays of `regionId` in `year`, sorted by date. Two may share a date. */
export function listPublicHolidays(
  table: HolidayTable,
  regionId: string,
  year: number,
  language: Language,
): PublicHoliday[] {
  const offset = (year - LIMITS.firstYear) * NO_DATE.length;
  const holidays: PublicHoliday[] = [];
  for (const index of findHolidayRegion(table, regionId)?.region.holidayIndexes ?? []) {
    const holiday = table.holidays[index];
    const monthAndDay =
      holiday && table.dateSeries[holiday.seriesIndex]?.slice(offset, offset + NO_DATE.length);
    if (!monthAndDay || monthAndDay === NO_DATE) continue;
    holidays.push({
      key: holiday.names.en.replace(SUBSTITUTE_SUFFIX, ''),
      date: `${year}-${monthAndDay.slice(0, 2)}-${monthAndDay.slice(2)}`,
      name: truncateText(holiday.names[language], LIMITS.nameLength),
    });
  }
  return holidays.sort((a, b) => daysBetween(b.date, a.date));
}

/** Returns the years from `trackingStart` to one year ahead that `subscription` has not imported. */
export function listMissingYears(
  subscription: HolidaySubscription,
  trackingStart: Day,
  today: Day,
): number[] {
  const years = [partsOf(trackingStart).year, partsOf(today).year];
  const lastYear = Math.min(Math.max(...years) + 1, LIMITS.lastYear);
  return createRange(Math.min(...years), lastYear).filter(
    (year) => !subscription.importedYears.includes(year),
  );
}

export type HolidayImportContext = {
  table: HolidayTable;
  trackingStart: Day;
  today: Day;
  language: Language;
  createId: () => string;
};

/** Adds the subscribed holidays of each missing year, skipping dates that already have one. */
export function importMissingYears(
  daysOff: DaysOff,
  { table, trackingStart, today, language, createId }: HolidayImportContext,
): DaysOff {
  const { subscription } = daysOff;
  if (!subscription) return daysOff;
  const years = listMissingYears(subscription, trackingStart, today);
  const holidays = [...daysOff.holidays];
  const usedDates = new Set(holidays.map(({ date }) => date));
  for (const year of years) {
    for (const { key, date, name } of listPublicHolidays(
      table,
      subscription.regionId,
      year,
      language,
    )) {
      if (usedDates.has(date) || subscription.excludedKeys.includes(key)) continue;
      usedDates.add(date);
      holidays.push({ id: createId(), date, name, isImported: true });
    }
  }
  const importedYears = [...subscription.importedYears, ...years];
  return { ...daysOff, holidays, subscription: { ...subscription, importedYears } };
}
