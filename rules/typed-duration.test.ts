import { readDuration } from './typed-duration';

it.each(['7:30', '7,5', '7.5 h', '7h30', '7 Std. 30 Min.', '450 min', ' 07:30 h'])(
  'reads %s',
  (typed) => {
    expect(readDuration(typed, 'hours')).toEqual({ value: 450 });
  },
);

it('reads a bare number in the unit of its field', () => {
  expect([readDuration('8', 'hours').value, readDuration('45', 'minutes').value]).toEqual([
    480, 45,
  ]);
});

it.each([
  ['7.30', 'problems.durationAmbiguous'],
  ['7:75', 'problems.duration'],
  ['-1', 'problems.duration'],
  ['long', 'problems.duration'],
])('refuses %s', (typed, problem) => expect(readDuration(typed, 'hours')).toEqual({ problem }));
