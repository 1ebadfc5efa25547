import {
  formatDiagnostics,
  formatLanes,
  parseLines,
} from '../../../test/workoutQueries';

const WORKOUT = `400 easy warm-up

3 rounds:
    4x100's IM @ 1:20/1:30 build
    8 x 50 kick on :55/1:00 -2
    rest 1:00
200 pull on 3:30
relays if there is time`;

test('reads a whole workout into one practice per lane', () => {
  const result = parseLines(WORKOUT);

  expect(formatLanes(result)).toEqual([
    '[1x400 easy untimed] 3[4x100 IM 1:20, 8x50 kick 0:55, rest 1:00] [1x200 pull 3:30]',
    '[1x400 easy untimed] 3[4x100 IM 1:30, 8x50 kick 1:00, rest 1:00] [1x200 pull 3:30]',
  ]);
  expect(formatDiagnostics(result)).toEqual(['1 untimedSet', '8 notASet']);
});

test.each([
  ['CRLF', WORKOUT.replaceAll('\n', '\r\n')],
  ['CR', WORKOUT.replaceAll('\n', '\r')],
  ['line separators', WORKOUT.replaceAll('\n', '\u2028')],
  ['a byte-order mark', `\ufeff${WORKOUT}`],
  ['tabs', WORKOUT.replace(/ +/g, '\t')],
  ['control characters', WORKOUT.replace(/$/gm, '\0')],
  ['trailing spaces', WORKOUT.replace(/$/gm, '  ')],
  ['every line indented', WORKOUT.replace(/^/gm, '  ')],
  ['bullets after the indentation', WORKOUT.replace(/^ *(?=\S)/gm, '$&•\t')],
  ['bullets before the indentation', WORKOUT.replace(/^/gm, '- ')],
  ['list numbers', WORKOUT.replace(/^ *(?=\S)/gm, '$&12. ')],
  ['capitals', WORKOUT.toUpperCase()],
  ['non-breaking spaces', WORKOUT.replaceAll(' ', '\u00a0')],
  ['curly quotes', WORKOUT.replaceAll("'", '’')],
  ['en dashes', WORKOUT.replaceAll('-', '–')],
])('gives the same result with %s', (_description, text) => {
  expect(parseLines(text)).toEqual(parseLines(WORKOUT));
});

test.each([
  'Threshold Tuesday',
  'Monday 1/11 5:30 AM',
  'Riverside Otters',
  'Workout #125 - 3,200 yards',
  '50-minute swim workout',
])('gives the same lanes under the title %s', title => {
  expect(parseLines(title, WORKOUT).practices).toEqual(
    parseLines(WORKOUT).practices,
  );
});

test('returns nothing for blank text', () => {
  expect(parseLines(' ', '\t', '')).toEqual({practices: [], diagnostics: []});
});

test('reads text of 20,000 code points', () => {
  const result = parseLines('4x50 @ 55', '🏊'.repeat(19_990));

  expect(formatLanes(result)).toEqual(['[4x50 0:55]']);
});

test('refuses text of 20,001 code points', () => {
  expect(parseLines('4x50 @ 55'.padEnd(20_001))).toEqual({
    practices: [],
    diagnostics: [
      {
        lineNumber: null,
        code: 'textTooLong',
        severity: 'error',
        params: {max: 20_000},
      },
    ],
  });
});
