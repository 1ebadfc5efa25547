import {formatDiagnostics, parseLines} from '../../../../test/workoutQueries';

test.each([
  ['Fast lane:', 'Slow lane:'],
  ['Gold:', 'Silver:'],
  ['Sprint group', 'Distance group'],
  ['Senior 1:', 'Senior 2:'],
])('warns of the titles %s and %s', (first, second) => {
  const result = parseLines(first, '8x50 on :45', second, '6x100 on 1:40');

  expect(formatDiagnostics(result)).toEqual([
    '1 groupNameIgnored',
    '3 groupNameIgnored',
  ]);
});

test.each([
  ['Fast lane: 8x100 on 1:20', 'Slow lane: 6x75 on 1:40'],
  ['Advanced - 8x100 on 1:20', 'Beginner - 6x75 on 1:40'],
  ['Sharks: 8x100 on 1:20', 'Otters: 6x100 on 1:40'],
  ['1:20 base: 8x100 on 1:25', '1:30 base: 8x100 on 1:35'],
  ['8x100 on 1:20 (A)', '6x100 on 1:40 (B)'],
  ['Option 1: 8x100 on 1:20', 'or 6x100 on 1:40'],
])('warns of the sets %s and %s', (first, second) => {
  expect(formatDiagnostics(parseLines(first, second))).toEqual([
    '1 groupNameIgnored',
    '2 groupNameIgnored',
  ]);
});

test.each([
  ['Senior group', '8x100 on 1:20'],
  ['4x50 on :50 (fast)', '4x50 on 1:00 (slow)'],
  ['a 200 on 3:00', 'a 100 on 1:30'],
  ['Kick: 4x50 on 1:00', 'Pull: 4x50 on :50'],
  ['4x50 on :50 rotate lane leader', '4x25 on :45 race in your lane'],
])('finds no groups in %s and %s', (first, second) => {
  expect(parseLines(first, second).diagnostics).toEqual([]);
});
