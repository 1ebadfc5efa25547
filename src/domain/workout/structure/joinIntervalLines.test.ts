import {
  formatDiagnostics,
  formatLanes,
  getSets,
  parseLines,
} from '../../../../test/workoutQueries';

test.each(['on 1:30', 'all @ 1:30, hold 1:10', 'Interval: 1:30'])(
  'gives the line %s to the untimed set above it',
  text => {
    const result = parseLines('8x100 free', text);

    expect(formatLanes(result)).toEqual(['[8x100 free 1:30]']);
    expect(result.diagnostics).toEqual([]);
  },
);

test('keeps a marked rest in the note of the untimed set above it', () => {
  expect(getSets(parseLines('8x100 free', '@ :15 rest'))).toMatchObject([
    {kind: 'untimed', note: '@ :15 rest'},
  ]);
});

test.each([
  ['a timed set', ['200 on 4:00', '8x100 on 1:20']],
  ['a blank line', ['8x100', '']],
  ['another interval', ['8x100', 'on 1:20']],
])('leaves out an interval under %s', (_description, lines) => {
  expect(formatDiagnostics(parseLines(...lines, 'on 1:30'))).toContain(
    '3 notASet',
  );
});
