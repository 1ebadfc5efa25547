import {
  formatDiagnostics,
  formatLanes,
  getSets,
  parseLines,
} from '../../../../test/workoutQueries';

test.each([
  'rest 1:00',
  '1:00 rest',
  '60 sec rest',
  '1 minute rest',
  'Rest: 60',
  'rest 1',
  'Rest - 1:00',
  '1:00 break',
  'rest 1:00 between rounds',
])('reads %s as a rest that counts down from 60 s', text => {
  const result = parseLines(text);

  expect(getSets(result)).toMatchObject([
    {kind: 'rest', reps: 1, intervalSec: 60, direction: 'down'},
  ]);
  expect(result.diagnostics).toEqual([]);
});

test('reads "rest 10" as seconds, with a warning', () => {
  const result = parseLines('rest 10');

  expect(formatLanes(result)).toEqual(['[rest 0:10]']);
  expect(formatDiagnostics(result)).toEqual(['1 ambiguousTime']);
});

test.each([
  ['500 easy', 1, '500 easy', undefined],
  ['Warm-up: 400 choice', 1, '400 choice', 'warm-up'],
  ['easy 100', 1, '100 easy', undefined],
  ['4 starts', 4, 'starts', undefined],
  ['4x100 on base +5', 4, '100', 'on base +5'],
  ['100 fast in 1:08', 1, '100 fast', 'in 1:08'],
  ['200 back, time 2:50', 1, '200 back', 'time 2:50'],
  ['Cool down: 80 easy', 1, '80 easy', 'cool down'],
  ['4x100 (1:15)', 4, '100', '(1:15)'],
  ['3x200 @ 1:25 pace', 3, '200', '@ 1:25 pace'],
  ['3x200 @ 1:25/100', 3, '200', '@ 1:25/100'],
  ['4x50 at 90%', 4, '50', 'at 90%'],
  ['4x100 w/ :20', 4, '100', 'w/ :20'],
])('reads %s as untimed', (text, reps, label, note) => {
  const result = parseLines(text);

  expect(getSets(result)).toMatchObject([{kind: 'untimed', reps, label}]);
  expect(getSets(result)[0].note).toBe(note);
  expect(result.diagnostics).toMatchObject([
    {lineNumber: 1, code: 'untimedSet', severity: 'info'},
  ]);
});

test.each([
  ['5x100 with 15 sec rest', 'with 15 sec rest'],
  ['5x100 @ :15 rest', '@ :15 rest'],
  ['5x100 r:15', 'r:15'],
  ['5x100 @ 15s R', '@ 15s r'],
  ['5x100 on 15sR', 'on 15sr'],
  ['5x100 @ 60 sec. rest', '@ 60 sec. rest'],
  ['5x100 on 10-15 seconds of rest', 'on 10-15 seconds of rest'],
  ['5x100 rest interval 1:00', 'rest interval 1:00'],
])('keeps the rest of %s in the note of an untimed set', (text, note) => {
  const result = parseLines(text);

  expect(getSets(result)).toMatchObject([{kind: 'untimed', reps: 5, note}]);
  expect(formatDiagnostics(result)).toEqual(['1 restWithoutInterval']);
});

test('reads a sequence of distances with no time as one lane', () => {
  const result = parseLines('50/100/150 pull');

  expect(result.practices).toMatchObject([
    [{sets: [{kind: 'untimed', note: '50/100/150 pull'}]}],
  ]);
});
