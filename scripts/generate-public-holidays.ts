// Writes the offline public holiday table from date-holidays, which is too large to bundle.
import { writeFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';

import Holidays, { type HolidaysTypes } from 'date-holidays';

import type { Language } from '@/constants/languages';
import { LIMITS } from '@/constants/limits';
import { createRange } from '@/rules/numbers';
import { type HolidayTable, NO_DATE } from '@/types/holiday-table';

const OUTPUT_PATH = 'constants/public-holidays.generated.json';
const LICENSE =
  'CC BY-SA 4.0. Adapted from date-holidays (https://github.com/commenthol/date-holidays), which is based on Wikipedia.';
const COUNTRY_CODES = 'AR AT AU BE CA CH CL CO DE ES FR GB IE IT LI LU MX NL NZ PE PT US'.split(
  ' ',
);
// The nationwide GB list lacks the August bank holiday, so only its regions are offered.
const REGION_REQUIRED_CODES = ['GB'];
const REGION_NAME_PREFIX = /^(Kanton|Canton( d[eu])?|Hansestadt|Land|Département( et .*-mer)?) /;
const YEARS = createRange(LIMITS.firstYear, LIMITS.lastYear);

const table: HolidayTable = { countries: [], holidays: [], dateSeries: [] };

function mapLanguages(translate: (language: Language) => string): Record<Language, string> {
  return { en: translate('en'), de: translate('de'), it: translate('it'), es: translate('es') };
}

/** Returns the index of `value` in `values`, appending it if no equal value is present. */
function internValue<Value>(values: Value[], value: Value): number {
  const index = values.findIndex((other) => isDeepStrictEqual(other, value));
  return index >= 0 ? index : values.push(value) - 1;
}

function isFullPublicHoliday({ type, date }: HolidaysTypes.Holiday): boolean {
  return type === 'public' && date.endsWith('00:00:00');
}

/** Returns a year's holidays by series id. One rule can yield several dates in a year. */
function indexHolidays(calendar: Holidays, year: number, language: Language) {
  const holidays = calendar.getHolidays(year, language).filter(isFullPublicHoliday);
  return new Map(
    holidays.map((holiday) => {
      const { rule, substitute } = holiday;
      const siblings = holidays.filter(
        (other) => other.rule === rule && other.substitute === substitute,
      );
      return [`${rule} ${substitute} ${siblings.indexOf(holiday)}`, holiday];
    }),
  );
}

function collectHolidayIndexes(calendar: Holidays): number[] {
  const seriesById = new Map<string, { names: Record<Language, string>; dates: string[] }>();
  for (const [yearIndex, year] of YEARS.entries()) {
    for (const [id, holiday] of indexHolidays(calendar, year, 'en')) {
      const translateName = (language: Language) =>
        indexHolidays(calendar, year, language).get(id)?.name ?? holiday.name;
      const series = seriesById.get(id) ?? {
        names: mapLanguages(translateName),
        dates: YEARS.map(() => NO_DATE),
      };
      series.dates[yearIndex] = holiday.date.slice(5, 10).replace('-', '');
      seriesById.set(id, series);
    }
  }
  return [...seriesById.values()].map(({ names, dates }) =>
    internValue(table.holidays, {
      names,
      seriesIndex: internValue(table.dateSeries, dates.join('')),
    }),
  );
}

function listRegions(countryCode: string): { id: string; name: string }[] {
  const catalog = new Holidays();
  const regions = REGION_REQUIRED_CODES.includes(countryCode)
    ? []
    : [{ id: countryCode, name: '' }];
  for (const [stateCode, fullName] of Object.entries(catalog.getStates(countryCode) ?? {})) {
    const state = {
      id: `${countryCode}-${stateCode}`,
      name: fullName.replace(REGION_NAME_PREFIX, ''),
    };
    regions.push(state);
    for (const [code, name] of Object.entries(catalog.getRegions(countryCode, stateCode) ?? {})) {
      regions.push({ id: `${state.id}-${code}`, name: `${state.name}: ${name}` });
    }
  }
  return regions;
}

for (const code of COUNTRY_CODES) {
  table.countries.push({
    code,
    names: mapLanguages(
      (language) => new Intl.DisplayNames(language, { type: 'region' }).of(code) ?? code,
    ),
    regions: listRegions(code).map(({ id, name }) => {
      const [, state, region] = id.split('-');
      return {
        id,
        name,
        holidayIndexes: collectHolidayIndexes(new Holidays({ country: code, state, region })),
      };
    }),
  });
}

writeFileSync(OUTPUT_PATH, `${JSON.stringify({ license: LICENSE, ...table })}\n`);
