import type { Language } from '@/constants/languages';

type LocalizedNames = Record<Language, string>;

/** Marks a year without the holiday in a date series. */
export const NO_DATE = '----';

export type HolidayRegion = {
  /** The country code, followed by any subdivision codes: `DE`, `DE-BY` or `DE-BY-KATH`. */
  id: string;
  /** Empty for the nationwide list. */
  name: string;
  holidayIndexes: number[];
};

export type HolidayTable = {
  countries: { code: string; names: LocalizedNames; regions: HolidayRegion[] }[];
  holidays: { names: LocalizedNames; seriesIndex: number }[];
  /** Each series concatenates one `MMDD` or `NO_DATE` per year, from `LIMITS.firstYear`. */
  dateSeries: string[];
};
