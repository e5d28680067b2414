import Holidays from 'date-holidays';
import fc from 'fast-check';

import table from '@/constants/public-holidays.generated.json';

import { importMissingYears, listPublicHolidays } from './public-holidays';

const CONTEXT = {
  table,
  trackingStart: '2026-06-01',
  today: '2027-03-10',
  language: 'en',
  createId: () => 'id',
};

const listDates = (holidays) => holidays.map(({ date }) => date);

function importRegion(regionId, { holidays = [], excludedKeys = [] } = {}) {
  return importMissingYears(
    { holidays, vacations: [], subscription: { regionId, excludedKeys, importedYears: [] } },
    CONTEXT,
  );
}

it.each([
  ['DE-BY', '2027-05-27'],
  ['DE-BY-KATH', '2027-08-15'],
  ['AT', '2027-10-26'],
  ['CH-ZH', '2027-08-01'],
  ['IT', '2027-06-02'],
  ['ES-MD', '2027-03-25'],
  ['GB-ENG', '2027-08-30'],
  ['IE', '2027-03-17'],
  ['US', '2027-07-05'],
  ['CA-ON', '2027-07-01'],
  ['AU-NSW', '2027-01-26'],
  ['MX', '2027-09-16'],
])('includes %s holiday %s', (regionId, date) => {
  expect(listDates(listPublicHolidays(table, regionId, 2027, 'en'))).toContain(date);
});

it('matches date-holidays in any region and year', () => {
  const regionIds = table.countries.flatMap(({ regions }) => regions.map(({ id }) => id));
  fc.assert(
    fc.property(
      fc.constantFrom(...regionIds),
      fc.integer({ min: 1960, max: 2099 }),
      (regionId, year) => {
        const expected = new Holidays(...regionId.split('-'))
          .getHolidays(year)
          .filter(({ type, date }) => type === 'public' && date.endsWith('00:00:00'))
          .map(({ date }) => date.slice(0, 10));
        expect(new Set(listDates(listPublicHolidays(table, regionId, year, 'en')))).toEqual(
          new Set(expected),
        );
      },
    ),
    { numRuns: 300 },
  );
});

it('imports every tracked year and one year ahead', () => {
  expect(importRegion('DE').subscription.importedYears).toEqual([2026, 2027, 2028]);
});

it('does not restore a deleted holiday when it imports a later year', () => {
  const withoutHolidays = { ...importRegion('DE'), holidays: [] };
  const { holidays } = importMissingYears(withoutHolidays, { ...CONTEXT, today: '2028-01-01' });
  expect(new Set(holidays.map(({ date }) => date.slice(0, 4)))).toEqual(new Set(['2029']));
});

it('excludes the substitute day of a deselected holiday', () => {
  const { holidays } = importRegion('US', { excludedKeys: ['Juneteenth'] });
  expect(listDates(holidays).filter((date) => date.includes('-06-'))).toEqual([]);
});

it('keeps an existing holiday on an imported date', () => {
  const existing = { id: 'own', date: '2027-12-25', name: 'Family day' };
  const { holidays } = importRegion('DE', { holidays: [existing] });
  expect(holidays.filter(({ date }) => date === existing.date)).toEqual([existing]);
});
