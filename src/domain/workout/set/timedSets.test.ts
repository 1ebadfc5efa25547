import {
  formatDiagnostics,
  getSets,
  parseLines,
} from '../../../../test/workoutQueries';

test.each([
  ['6 x 100 free on 1:40', 6, 100],
  ['6x100 @1:40', 6, 100],
  ['6×100 @ 1.40', 6, 100],
  ["6 X 100's ON 1:40", 6, 100],
  ['6*100 at 1:40', 6, 100],
  ['6x100/1:40', 6, 100],
  ['6 x 100 - 1:40', 6, 100],
  ['6 x 100 pull 1:40', 6, 100],
  ['6 x 100m off 1,40', 6, 100],
  ['6x100s on the 1:40', 6, 100],
  ['6 sets of 100 with a 1:40 send-off', 6, 100],
  ['six x 100 every 1:40', 6, 100],
  ['6 100s on 1:40', 6, 100],
  ['100 x 6 on 1:40', 6, 100],
  ['100 back x6 on 1:40', 6, 100],
  ['6x100 on 1 min 40', 6, 100],
  ['6x100 on 1m40s', 6, 100],
  ['6x100 @ 1’40”', 6, 100],
  ['6x100 @ 0:01:40', 6, 100],
  ['| 6x100 | free | 1:40 |', 6, 100],
  ['8x25 on :35', 8, 35],
  ['8x25 @:35', 8, 35],
  ['8x25 @ .35', 8, 35],
  ['8x25 on 35', 8, 35],
  ['8x25 on 35 sec', 8, 35],
  ['8x25 on 15', 8, 15],
  ['4x50 on :60', 4, 60],
  ['4x50 on 60', 4, 60],
  ['4x50 @ 1', 4, 60],
  ['4x50/1', 4, 60],
  ['4x50 on 1 min', 4, 60],
  ['4x50 on the minute', 4, 60],
  ['4x100 on 130', 4, 90],
  ['4x100 on 1½ minutes', 4, 90],
  ['4x100 on a minute and a half', 4, 90],
  ['4x100 on a minute & a quarter', 4, 75],
  ['4x100 on a minute thirty', 4, 90],
  ['4x100 on one minute forty-five', 4, 105],
  ['4x100 on two minutes ten', 4, 130],
  ['4x100 on 1 min 30 free', 4, 90],
  ['twenty-four x 25 on :30', 24, 30],
  ['2x200 on 4', 2, 240],
  ['30x25 on :30', 30, 30],
  ['300 pull on 4:45', 1, 285],
  ['5 swims on 1:10', 5, 70],
  ['3 with fins @ :50', 3, 50],
  ['12 minute warm-up', 1, 720],
  ['Loosen down, 4 min', 1, 240],
  ['1:00 vertical kick', 1, 60],
  ['6 x 1:00 vertical kick', 6, 60],
  ['6 x :20 vertical kick on :45', 6, 45],
  ['5 x (25 fly + 25 back) on 1:05', 5, 65],
])('reads %s as %i reps on %i s', (text, reps, intervalSec) => {
  const result = parseLines(text);

  expect(result.practices).toMatchObject([
    [{rounds: 1, sets: [{kind: 'timed', reps, intervalSec, direction: 'up'}]}],
  ]);
  expect(result.diagnostics).toEqual([]);
});

test.each([
  ['Kick – 4 x 75 as 25 side, 50 board on 1.35', 4, 95],
  ['300 - 4 x 75 on 1:20', 4, 80],
  ['300 (4x75 on 1:20)', 4, 80],
  ['200 IM (4x50) on 3:30', 1, 210],
  ['5x200 descend 1-5 on 3:00 (held 2:38)', 5, 180],
  ['6x50 by 25 drill/swim on 1:10', 6, 70],
  ['6x50 repeats on 1:10', 6, 70],
  ['6x50* on 1:10', 6, 70],
  ['6x50 x-over turns on 1:10', 6, 70],
  ['6x50 on 70 best pace', 6, 70],
  ['6x50 @ 200 pace on 1:10', 6, 70],
  ['6x50 at 80-85% on 1:10', 6, 70],
  ['6x50 breathe on 3, on 1:10', 6, 70],
  ['6x50 odd 25s fast on 1:10', 6, 70],
  ['6x50 on 1:10 hold :38', 6, 70],
  ['6x50 on 1:10 rest :20', 6, 70],
  ['6x100 on 1:30 pace 1:10', 6, 90],
  ['6x100 @ 1:30 pace 1:10', 6, 90],
  ['6x100 on 1:30 race pace 1:05', 6, 90],
  ['6x100 on 1:30 faster each one', 6, 90],
  ['6x100 on 1:30 (1:12)', 6, 90],
  ['2x100 on 1:30 (3:00)', 2, 90],
  ['4x100 @ 1:45 R arm / L arm', 4, 105],
  ['8x50 on 1:00 rest 30 after 4', 8, 60],
  ['8x50 on :45 rest 1:00 after 4', 8, 45],
  ['8x50 on :50 off the blocks', 8, 50],
  ['8x50 on 1:00 drop 1 stroke each', 8, 60],
  ['8x50 on 1:00 hold best +4', 8, 60],
  ['Cool down 2 on 1:00', 2, 60],
  ['8x25 on :40 breathe twice', 8, 40],
  ['Round 2: 6x50 #1 stroke on 1:10', 6, 70],
])(
  'reads the other numbers of %s as description',
  (text, reps, intervalSec) => {
    const result = parseLines(text);

    expect(getSets(result)).toMatchObject([
      {kind: 'timed', reps, intervalSec, ladderStepSec: 0},
    ]);
    expect(result.diagnostics).toEqual([]);
  },
);

test.each([
  ['4x100 on 1:30 -5', 90, -5],
  ['4x100 on 1:15 +5', 75, 5],
  ['4x100 on 1:30 –:05', 90, -5],
  ['4x100 on 1:30 +10 sec', 90, 10],
])('reads %s as a ladder', (text, intervalSec, ladderStepSec) => {
  const result = parseLines(text);

  expect(getSets(result)).toMatchObject([{intervalSec, ladderStepSec}]);
  expect(result.diagnostics).toEqual([]);
});

test.each([
  ['2x400 on 5', 300, 'bareMinutes'],
  ['1x1000 on 14', 840, 'bareMinutes'],
  ['4x100 on 1:30-35', 90, 'timeRange'],
  ['4x100 on 1:30-1:40', 90, 'timeRange'],
  ['4x100 on 1:30 to 1:40', 90, 'timeRange'],
  ['4x100 on 1:30-5', 90, 'timeRange'],
  ['15-20 min easy swim', 900, 'timeRange'],
  ['4x100 on 1:30+5', 90, 'ladderIgnored'],
  ['4x100 on 1:30 -5 if it is easy', 90, 'ladderIgnored'],
  ['4x100 on 1:30, drop the interval by 5', 90, 'ladderIgnored'],
  ['4x100 on 1:40 (-5)', 100, 'ladderIgnored'],
  ['4x100 on 1:40, minus 5 each rep', 100, 'ladderIgnored'],
  ['4x100 on 1:40, drop 5 sec each', 100, 'ladderIgnored'],
  ['4x100 on 1:40, 5 sec less each', 100, 'ladderIgnored'],
  ['6x100, 3 on 1:40, 3 on 1:35', 100, 'severalTimes'],
  ['6x100 on 1:40 or 1:50', 100, 'severalTimes'],
  ['4x100 on 1:40, :35, :30', 100, 'severalTimes'],
  ['8x100 @ 1:30 (1:40, 1:50)', 90, 'severalTimes'],
  ['8x100 @ 1:30 (1:20 with fins)', 90, 'severalTimes'],
  ['8x50 @ 45 (50, 55)', 45, 'severalTimes'],
  ['8 x 30 sec on 15', 15, 'severalTimes'],
  ['4x50 on 45 or 55', 45, 'severalTimes'],
  ['4x50 on 45, 50, 55', 45, 'severalTimes'],
  ['5x100 @ :20', 20, 'intervalTooFast'],
  ['3x400 on 1:25', 85, 'intervalTooFast'],
  ['4x100 on 1:22.5', 83, 'ambiguousTime'],
  ['4x100 on 1.5', 90, 'ambiguousTime'],
  ['4x100 (on 1:30)', 90, 'ambiguousTime'],
  ['4x50 flip at 25', 25, 'ambiguousTime'],
  ['4x50 fast 40 sec', 40, 'ambiguousTime'],
  ['4x50 @ :30 (rest)', 30, 'ambiguousTime'],
  ['6 x :30 kick, :15 rest', 45, 'ambiguousTime'],
  ['8 x 30 sec on 15 sec off vertical kick', 45, 'ambiguousTime'],
  ['4x100 maintain 1:10', 70, 'ambiguousTime'],
  ['4x100 holding at 1:10', 70, 'ambiguousTime'],
  ['4x100 @ 1:10 or faster', 70, 'ambiguousTime'],
  ['4x50 on 30 seconds between', 30, 'ambiguousTime'],
  ['4x200 on 1:30 each 100', 90, 'ambiguousTime'],
  ['4x50 @ 1:30 base :45', 90, 'ambiguousTime'],
  ['4x50 :30 vertical kick', 30, 'ambiguousTime'],
  ['4x100 on 1 min 30 descending', 60, 'ambiguousTime'],
  ['1500m swim 22:28', 1348, 'ambiguousTime'],
  ['0:22:28 – Swim', 1348, 'mayNotBeDuration'],
  ['100-200-300 on 4:30', 270, 'ambiguousReps'],
  ['100/200/300 on 4:30', 270, 'ambiguousReps'],
  ['3x100 free 3x100 back on 1:40', 100, 'ambiguousReps'],
  ['2x50 of each stroke on 1:00', 60, 'ambiguousReps'],
  ['4x100 on 1:30 free, 3 rounds', 90, 'ambiguousReps'],
  ['6-8 x 50 on :55', 55, 'ambiguousReps'],
  ['(6-8) x 50 on :55', 55, 'ambiguousReps'],
  ['6 – 8 x 50 on :55', 55, 'ambiguousReps'],
  ['50s on :55', 55, 'ambiguousReps'],
  ['300 pull as 3x100 on 1:45', 105, 'ambiguousReps'],
  ['kick on 2:00', 120, 'missingReps'],
])('reads %s as %i s with the warning %s', (text, intervalSec, code) => {
  const result = parseLines(text);

  expect(getSets(result)).toMatchObject([
    {kind: 'timed', intervalSec, ladderStepSec: 0},
  ]);
  expect(result.diagnostics).toMatchObject([
    {lineNumber: 1, code, severity: 'warning'},
  ]);
});

test.each([
  ['120 x 50 on :45', 'repsOutOfBounds', {value: 120, min: 1, max: 99}],
  ['0 x 50 on :45', 'repsOutOfBounds', {value: 0}],
  ['4x50 on :03', 'timeOutOfBounds', {value: '0:03', min: '0:05'}],
  ['1x3000 on 60:00', 'timeOutOfBounds', {value: '1:00:00', max: '59:59'}],
  ['4x100 on 3:00 -61', 'ladderOutOfBounds', {value: -61, max: 60}],
  ['6x100 @ 1:20/1:25/1:30/1:35/1:40/1:45', 'tooManyLanes', {value: 6, max: 5}],
  ['4x100 on 1:75', 'malformedTime', {text: '1:75'}],
  ['4x100 on 1:5', 'malformedTime', {text: '1:5'}],
  ['4x100 on 175', 'malformedTime', {text: '175'}],
])('refuses %s with the error %s', (text, code, params) => {
  expect(parseLines(text)).toMatchObject({
    practices: [],
    diagnostics: [{lineNumber: 1, code, severity: 'error', params}],
  });
});

test('keeps the lines around a refused line', () => {
  const result = parseLines('2x50 on :50', '4x50 on :03', '6x50 on :55');

  expect(getSets(result)).toMatchObject([{reps: 2}, {reps: 6}]);
  expect(formatDiagnostics(result)).toEqual(['2 timeOutOfBounds']);
});

test('warns of each line of a timetable', () => {
  const result = parseLines(
    '5:30 Warm up 400 easy',
    '5:45 kick set',
    '6:00 break',
    '6:10 cool down',
  );

  expect(formatDiagnostics(result)).toEqual(
    [1, 2, 3, 4].map(lineNumber => `${lineNumber} mayNotBeDuration`),
  );
});
