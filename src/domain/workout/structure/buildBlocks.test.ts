import {
  formatDiagnostics,
  getSets,
  parseLines,
} from '../../../../test/workoutQueries';

const SET_LINE = '2x50 on :50\n';

test.each([
  ['with no rounds', SET_LINE.repeat(45)],
  ['of one round', `1 round:\n${SET_LINE.repeat(45)}`],
])('splits 45 sets %s into blocks of 20', (_description, text) => {
  const {practices, diagnostics} = parseLines(text);

  expect(practices[0].map(({sets}) => sets.length)).toEqual([20, 20, 5]);
  expect(diagnostics).toEqual([]);
});

test('accepts rounds of 20 sets', () => {
  expect(getSets(parseLines('2 rounds:', SET_LINE.repeat(20)))).toHaveLength(
    20,
  );
});

test('refuses rounds of 21 sets', () => {
  const {practices, diagnostics} = parseLines('2 rounds:', SET_LINE.repeat(21));

  expect(practices).toEqual([]);
  expect(diagnostics[0]).toMatchObject({
    lineNumber: 1,
    code: 'tooManySetsInRound',
    params: {value: 21, max: 20},
  });
});

test.each([
  ['2x(99x(99x(99x(99x(2x50 on :50)))))', '1 tooManySetsInRound'],
  ['1x(99x(99x(99x(99x(2x50 on :50)))))', '1 tooManySets'],
])('refuses %s, which is too large to unroll', (text, expected) => {
  const result = parseLines(text);

  expect(result.practices).toEqual([]);
  expect(formatDiagnostics(result)).toEqual([expected]);
});

test('leaves out each set after the 200th', () => {
  const result = parseLines(SET_LINE.repeat(202));

  expect(getSets(result)).toHaveLength(200);
  expect(formatDiagnostics(result)).toEqual([
    '201 tooManySets',
    '202 tooManySets',
  ]);
});

test('leaves out each block after the 50th', () => {
  const result = parseLines(`2 x ${SET_LINE}`.repeat(51));

  expect(result.practices[0]).toHaveLength(50);
  expect(formatDiagnostics(result)).toEqual(['51 tooManyBlocks']);
});

test('gives every block and set of every lane its own id', () => {
  const {practices} = parseLines('2x(2x(4x50 on :50/:55/1:00))');

  const ids = practices
    .flat()
    .flatMap(({id, sets}) => [id, ...sets.map(set => set.id)]);

  expect(new Set(ids).size).toBe(9);
});
