import {
  formatDiagnostics,
  formatLanes,
  getSets,
  parseLines,
} from '../../../../test/workoutQueries';

test.each([
  '12x100 as:\n4 @ 1:30\n4 @ 1:25\n4 @ 1:20',
  '12x100\n#1-4 on 1:30\n#5-8 on 1:25\n#9-12 on 1:20',
  '12x100\n  4x100 on 1:30\n  4x100 on 1:25\n  4x100 on 1:20',
])('reads %j as its parts only', text => {
  const result = parseLines(text);

  expect(formatLanes(result)).toEqual(['[4x100 1:30, 4x100 1:25, 4x100 1:20]']);
  expect(formatDiagnostics(result)).toEqual(['1 splitIntoSets']);
});

test('gives the label and note of a set to each part that has none', () => {
  const result = parseLines(
    '8x50 free with fins as:',
    '4 @ :50',
    '4 fly @ :55',
  );

  expect(getSets(result)).toMatchObject([
    {label: '50 free', note: 'with fins'},
    {label: '50 fly', note: 'with fins'},
  ]);
});

test('gives the lanes of a set to its parts', () => {
  const result = parseLines(
    '100 on 2:00',
    'Lane 2: 8x50',
    '4 @ :50',
    '4 @ :45',
  );

  expect(formatLanes(result)).toEqual([
    '[1x100 2:00]',
    '[1x100 2:00, 4x50 0:50, 4x50 0:45]',
  ]);
});

test('keeps the parts of a set inside its rounds', () => {
  const result = parseLines('2 rounds', '8x50 as:', '4 @ :50', '4 @ :45');

  expect(formatLanes(result)).toEqual(['2[4x50 0:50, 4x50 0:45]']);
});

test('leaves out the untimed parts of a timed set', () => {
  const result = parseLines('8x50 on 1:00 as:', '4x50 kick', '4x50 drill');

  expect(formatLanes(result)).toEqual(['[8x50 1:00]']);
  expect(formatDiagnostics(result)).toEqual([
    '2 setBreakdown',
    '3 setBreakdown',
  ]);
});

test.each([
  ['fall short of it', '12x100 as:\n2 @ 1:30\n1 @ 1:20', 3],
  ['exceed it', '3x200:\n1 on 3:00\n2 on 2:50\n3 on 2:40', 4],
  ['add up to it unannounced', '8x50\n4x50 on 1:00\n4x50 on :50', 3],
  ['have other intervals', '8x50 on 1:00\n4 @ :55\n4 @ :50', 3],
])(
  'keeps a set, with a warning, when the lines below %s',
  (_description, text, setCount) => {
    const result = parseLines(text);

    expect(getSets(result)).toHaveLength(setCount);
    expect(formatDiagnostics(result)).toContain('1 mayHaveParts');
  },
);
