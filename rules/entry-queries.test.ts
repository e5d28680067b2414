import fc from 'fast-check';

import { summarizeNumberColumns } from './entry-aggregation';
import {
  createSearchIndex,
  filterEntries,
  getActiveFilters,
  searchEntries,
} from './entry-filtering';
import { sortEntries } from './entry-sorting';
import { listIds } from './lists';
import { sum } from './numbers';

const OPTIONS = ['Open', 'Closed'].map((name) => ({ id: name, name, tone: 'muted' }));
const { compare } = new Intl.Collator('de', { numeric: true });

const createProperty = (type) => ({ id: 'p', name: 'P', type, options: OPTIONS });
const createEntries = (values) =>
  values.map((value, index) => ({ id: index, title: '', values: { p: value } }));

function sortValues(type, values, isDescending = false) {
  return listIds(
    sortEntries(
      createEntries(values),
      [createProperty(type)],
      { columnId: 'p', isDescending },
      compare,
    ),
  );
}

it.each([
  ['number', [10, 9, -1], [2, 1, 0]],
  ['text', ['Zebra', 'Äpfel', 'birne'], [1, 2, 0]],
  ['status', ['Closed', 'Open'], [1, 0]],
  ['date', ['2027-10-01', '1950-12-31'], [1, 0]],
  ['checkbox', [true, undefined], [1, 0]],
])('sorts %s values', (type, values, expected) => {
  expect(sortValues(type, values)).toEqual(expected);
});

it.each([false, true])(
  'sorts blanks last and ties stably when isDescending is %s',
  (isDescending) => {
    expect(sortValues('number', [undefined, 0, 0], isDescending)).toEqual([1, 2, 0]);
  },
);

it('keeps the entries with any selected tag', () => {
  const filters = getActiveFilters([createProperty('tags')], { p: ['Closed'] });
  expect(
    listIds(filterEntries(createEntries([['Open'], ['Open', 'Closed'], undefined]), filters)),
  ).toEqual([1]);
});

it('ignores a filter on a deleted option', () => {
  expect(getActiveFilters([createProperty('status')], { p: ['deleted'] })).toEqual([]);
});

it.each([
  ['text', 'Café in Zürich', 'zurich CAFE'],
  ['number', 12.5, '12.50'],
  ['status', 'Closed', 'clos'],
])('finds a %s value by search', (type, value, query) => {
  const searchIndex = createSearchIndex([createProperty(type)], '.');
  expect(listIds(searchEntries(createEntries([undefined, value]), query, searchIndex))).toEqual([
    1,
  ]);
});

it('totals decimal amounts exactly', () => {
  fc.assert(
    fc.property(fc.array(fc.integer()), (cents) => {
      const entries = createEntries(cents.map((value) => value / 100));
      expect(summarizeNumberColumns(entries, [createProperty('number')]).get('p').total).toBe(
        sum(cents) / 100,
      );
    }),
  );
});
