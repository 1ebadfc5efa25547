import {
  formatDiagnostics,
  formatLanes,
  parseLines,
} from '../../../../test/workoutQueries';

const FIFTIES = '2x50 on :50';
const HUNDRED = '100 on 2:00';

test.each([
  '2 x 4 x 50 on :55',
  '2 x (4 x 50 on :55)',
  '2(4x50) on :55',
  '2 rounds of 4x50 on :55',
  '400 - 2 x [4x50 on :55]',
  '(4x50 on :55) x 2',
  '4x50 on :55 (x2)',
])('reads %s as a block of 2 rounds', text => {
  const result = parseLines(text, HUNDRED);

  expect(formatLanes(result)).toEqual(['2[4x50 0:55] [1x100 2:00]']);
  expect(result.diagnostics).toEqual([]);
});

test('reads each set in the brackets of one line', () => {
  const result = parseLines('3 x (2x50 on :50, 100 easy, :30 rest)');

  expect(formatLanes(result)).toEqual([
    '3[2x50 0:50, 1x100 easy untimed, rest 0:30]',
  ]);
});

test.each([
  '3 rounds:',
  '3 rounds of',
  '3x:',
  '3x {',
  '3 x thru',
  '3 times through',
  'Main set 3x',
  'Repeat 3 times',
  'Three rounds, with fins',
  'Main set (3x)',
  'Set 2 x 3',
  '3x (600 yds)',
])('opens rounds with %s', opening => {
  const result = parseLines(opening, FIFTIES, HUNDRED);

  expect(formatLanes(result)).toEqual(['3[2x50 0:50, 1x100 2:00]']);
  expect(result.diagnostics).toEqual([]);
});

test.each([
  ['its closing bracket', ['3x {', FIFTIES, '}', HUNDRED]],
  ['a bracket after its last set', ['3x (', `${FIFTIES})`, HUNDRED]],
  ['a closing bracket with the count', ['{', FIFTIES, '} x 3', HUNDRED]],
  ['a count after a bracket that nothing opened', [FIFTIES, '} x 3', HUNDRED]],
  ['the end of the indentation', ['3 rounds:', `  ${FIFTIES}`, HUNDRED]],
  ['the end of a tab indentation', ['3 rounds:', `\t${FIFTIES}`, HUNDRED]],
  ['a blank line', ['3 rounds:', FIFTIES, '', HUNDRED]],
  ['a blank line after its first set', ['3 rounds:', '', FIFTIES, '', HUNDRED]],
  [
    'a blank line when its bracket never closes',
    ['3x {', FIFTIES, '', HUNDRED],
  ],
  ['a divider', ['3 rounds:', FIFTIES, '-----', HUNDRED]],
  ['a title', ['3 rounds:', FIFTIES, 'Cool down', HUNDRED]],
  ['a set that starts with a title', ['3x', FIFTIES, `Cool down: ${HUNDRED}`]],
])('ends a group at %s', (_description, lines) => {
  const result = parseLines(...lines);

  expect(formatLanes(result)).toEqual(['3[2x50 0:50] [1x100 2:00]']);
  expect(result.diagnostics).toEqual([]);
});

test.each([
  ['brackets', ['3x {', FIFTIES, '', 'Kick:', HUNDRED, '}']],
  ['indentation', ['3x', `  ${FIFTIES}`, '', '  Kick:', `  ${HUNDRED}`]],
])(
  'continues past a blank line and a title inside %s',
  (_description, lines) => {
    expect(formatLanes(parseLines(...lines))).toEqual([
      '3[2x50 0:50, 1x100 2:00]',
    ]);
  },
);

test('ends unindented rounds where the next rounds start', () => {
  const result = parseLines('3 rounds', FIFTIES, '2 rounds', HUNDRED);

  expect(formatLanes(result)).toEqual(['3[2x50 0:50] 2[1x100 2:00]']);
});

test('unrolls rounds inside rounds', () => {
  const result = parseLines('3x', '  2x', `    ${FIFTIES}`, `  ${HUNDRED}`);

  expect(formatLanes(result)).toEqual(['3[2x50 0:50, 2x50 0:50, 1x100 2:00]']);
});

test('applies a final "Repeat 3 times" to the paragraph above, with a warning', () => {
  const result = parseLines(
    HUNDRED,
    '',
    FIFTIES,
    'Repeat 3 times',
    '',
    HUNDRED,
  );

  expect(formatLanes(result)).toEqual([
    '[1x100 2:00] 3[2x50 0:50] [1x100 2:00]',
  ]);
  expect(formatDiagnostics(result)).toEqual(['4 roundsAppliedAbove']);
});

test.each([
  ['1 roundsTimeIgnored', ['3 rounds (1:00 rest between)', FIFTIES]],
  ['3 conflictingRounds', ['3x {', FIFTIES, '} x 2']],
  ['3 unopenedBracket', ['3x', FIFTIES, '}']],
  ['4 emptyRounds', ['3x', FIFTIES, '', '2 rounds:']],
])('keeps the rounds and reports %s', (expected, lines) => {
  const result = parseLines(...lines);

  expect(formatLanes(result)).toEqual(['3[2x50 0:50]']);
  expect(formatDiagnostics(result)).toEqual([expected]);
});

test.each([
  ['before', ['100 rounds:', FIFTIES]],
  ['after', ['{', FIFTIES, '} x 100']],
])('refuses a count of 100 rounds %s its sets', (_description, lines) => {
  expect(parseLines(...lines)).toMatchObject({
    practices: [],
    diagnostics: [
      {lineNumber: 1, code: 'roundsOutOfBounds', params: {value: 100, max: 99}},
      {lineNumber: 2, code: 'inRefusedRounds', params: {roundsLineNumber: 1}},
    ],
  });
});

test.each([
  ['one line', `${'2x('.repeat(2000)}${FIFTIES}${')'.repeat(2000)}`],
  ['many lines', `${'2x {\n'.repeat(2000)}${FIFTIES}${'\n}'.repeat(2000)}`],
])('refuses rounds nested 2000 deep on %s', (_description, text) => {
  const {practices, diagnostics} = parseLines(text);

  expect(practices).toEqual([]);
  expect(diagnostics.map(({code}) => code)).toContain('roundsTooDeep');
});
