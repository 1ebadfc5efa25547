import {
  formatDiagnostics,
  formatLanes,
  parseLines,
} from '../../../../test/workoutQueries';

test.each([
  'Total: 3,200 yards',
  '2800 total',
  '(1500 total)',
  'Total time 1:15:00',
])('reads %s as a total', text => {
  expect(parseLines(text)).toEqual({practices: [], diagnostics: []});
});

test.each([
  'Warm up',
  'MAIN SET:',
  '== Main',
  '## Threshold',
  'Kick',
  'Set 2',
  'Cool-down (300 yds, 6 min)',
  'With fins:',
])('starts a new block at the title %s', title => {
  const result = parseLines('2x50 on :50', title, '4x25 on :30');

  expect(formatLanes(result)).toEqual(['[2x50 0:50] [4x25 0:30]']);
  expect(result.diagnostics).toEqual([]);
});

test.each([
  'Monday 1/11 5:30 AM',
  'Jan 25 at 5:30',
  '25 January 2027',
  '11/25 @ 6:00',
  '2027-01-25',
  '25.01.2027',
  '5:30-7:00',
  '6:00 pm swim',
  '5:45 swim',
  'Masters at 6:00',
  '2025 Winter Training',
  '45 minute workout',
  '3000 yards',
  '10 & Under',
  'Week 3 Day 2',
  '400 IM day',
  'Main set: 1600',
  'Kick set - 20 min',
])('reads no set from the heading %s', text => {
  expect(parseLines(text).practices).toEqual([]);
});

test('says when it reads a possible set as a title', () => {
  expect(formatDiagnostics(parseLines('Main set: 1600'))).toEqual([
    '1 readAsTitle',
  ]);
});

test.each([
  'relays if there is time',
  'last 25 fast',
  'a few rounds of:',
  'fins for this set',
  'coach will time these',
  '2 easy, 2 fast',
  'R1 @ 2:10',
  '5:30am Warm up 400',
  'take 10 seconds rest after each',
  '🏊',
])('leaves out %s and names its line', text => {
  const result = parseLines('2x50 on :50', '', text);

  expect(formatLanes(result)).toEqual(['[2x50 0:50]']);
  expect(result.diagnostics).toMatchObject([
    {lineNumber: 3, code: 'notASet', severity: 'error'},
  ]);
});

test.each([
  ['2x50 on :50, 4x25 on :30', '[2x50 0:50, 4x25 0:30]'],
  ['200 on 3:00, 100 on 1:30', '[1x200 3:00, 1x100 1:30]'],
  ['200 easy, 4x25 on :30', '[1x200 easy untimed, 4x25 0:30]'],
  ['2x50 on :50 then 100 easy', '[2x50 0:50, 1x100 easy untimed]'],
  ['2x50 on :50, then 100 easy', '[2x50 0:50, 1x100 easy untimed]'],
  ['2x50 on :50 + 1:00 rest', '[2x50 0:50, rest 1:00]'],
])('splits %s into its sets', (text, expected) => {
  expect(formatLanes(parseLines(text))).toEqual([expected]);
});

test.each([
  ['4x100 on 1:45, 50 drill, 50 swim', '[4x100 1:45]'],
  ['4x100 on 1:45 - 50 drill + 50 swim', '[4x100 1:45]'],
  ['4x100 on 1:45, 15 sec rest', '[4x100 1:45]'],
  ['200 swim, 200 kick, 200 pull', '[1x200 swim untimed]'],
])('keeps %s as one set', (text, expected) => {
  expect(formatLanes(parseLines(text))).toEqual([expected]);
});
