import { createIdGenerator } from '@/test/support/databases';

import { convertProperty } from './property-conversion';
import { hasOptions } from './property-options';

const CONVENTIONS = { decimalMark: ',', checkedText: 'Yes' };
const OPTIONS = [
  { id: 'a', name: 'Home', tone: 'pink' },
  { id: 'b', name: 'Work', tone: 'teal' },
];

function convertValues(sourceType, targetType, values) {
  const source = {
    id: 'p',
    name: 'P',
    type: sourceType,
    options: hasOptions(sourceType) ? OPTIONS : [],
  };
  const entries = values.map((value, index) => ({
    id: `e${index}`,
    title: `Row ${index}`,
    values: { p: value },
  }));
  return convertProperty(source, targetType, entries, CONVENTIONS, createIdGenerator());
}

it.each([
  ['text', 'number', ['1.250,5', undefined, '-3'], [1250.5, undefined, -3]],
  ['number', 'text', [1.234], ['1,234']],
  ['text', 'date', ['13/03/2027', '01/04/2027'], ['2027-03-13', '2027-04-01']],
  ['text', 'checkbox', ['Ja', 'no'], [true, false]],
  ['status', 'tags', ['b'], [['b']]],
  ['tags', 'text', [['a', 'b']], ['Home, Work']],
])('converts %s to %s', (sourceType, targetType, values, expected) => {
  const { valuesByEntryId, conflicts } = convertValues(sourceType, targetType, values);
  expect({ values: [...valuesByEntryId.values()], conflicts }).toEqual({
    values: expected,
    conflicts: [],
  });
});

it.each([
  ['text', 'number', '007', '007'],
  ['text', 'number', '12 €', '12 €'],
  ['text', 'date', '03/04/2027', '03/04/2027'],
  ['text', 'url', 'not a link', 'not a link'],
  ['text', 'status', 'x'.repeat(81), 'x'.repeat(81)],
  ['tags', 'status', ['a', 'b'], 'Home, Work'],
])('reports a conflict from %s to %s', (sourceType, targetType, value, text) => {
  expect(convertValues(sourceType, targetType, [value]).conflicts).toEqual([
    { title: 'Row 0', text },
  ]);
});
