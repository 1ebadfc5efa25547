import {
  formatDiagnostics,
  formatLanes,
  parseLines,
} from '../../../../test/workoutQueries';

describe('lists', () => {
  test.each([
    [
      '6x100 @ 1:20/1:30/1:45',
      ['[6x100 1:20]', '[6x100 1:30]', '[6x100 1:45]'],
    ],
    [
      '8/6/5 x 100 @ 1:20/1:40/2:00',
      ['[8x100 1:20]', '[6x100 1:40]', '[5x100 2:00]'],
    ],
    [
      '8/6 x 100 @ 1:20/1:40/2:00',
      ['[8x100 1:20]', '[6x100 1:40]', '[6x100 2:00]'],
    ],
    ['6x50 on 50 / :55 / 1:00', ['[6x50 0:50]', '[6x50 0:55]', '[6x50 1:00]']],
    ['6 x 100/75 on 1:45', ['[6x100 1:45]', '[6x75 1:45]']],
    ['4/3x {\n6x50 on :50\n}', ['4[6x50 0:50]', '3[6x50 0:50]']],
  ])('reads %j as one value per lane', (text, expected) => {
    const result = parseLines(text);

    expect(formatLanes(result)).toEqual(expected);
    expect(result.diagnostics).toEqual([]);
  });

  test.each([
    ['4x200 @ 3:00 3:15 3:30', '1 spacedLaneList'],
    ['4x200 @ 3:00, 3:15, 3:30', '1 spacedLaneList'],
    ['4x200 @ 3:00/15/30', '1 ambiguousTime'],
    ['3x200 @ 3:00/3:15/3:30', '1 listMayBePerRep'],
    ['150-175-200 @ 3:00/3:15/3:30', '1 listMayBePerRep'],
    ['6x200 alternating @ 3:00/3:15/3:30', '1 listMayBePerRep'],
    ['3 rounds\n4x200 @ 3:00/3:15/3:30', '2 listMayBePerRound'],
  ])('reads %j as three lanes and reports %s', (text, expected) => {
    const result = parseLines(text);

    expect(result.practices.map(([{sets}]) => sets[0].intervalSec)).toEqual([
      180, 195, 210,
    ]);
    expect(formatDiagnostics(result)).toEqual([expected]);
  });

  test('gives a set with no list to every lane', () => {
    const result = parseLines('200 on 4:00', '6x50 on :50/:55');

    expect(formatLanes(result)).toEqual([
      '[1x200 4:00, 6x50 0:50]',
      '[1x200 4:00, 6x50 0:55]',
    ]);
  });
});

describe('lane prefixes', () => {
  test.each([
    'Lane 2:',
    'Group 2:',
    'Lane 2 -',
    'Group B',
    'B:',
    'L2:',
    'G2',
    'Lane two:',
  ])('gives a set after %s to that lane only', prefix => {
    const result = parseLines(`${prefix} 4 x 25 on :30`, '200 on 4:00');

    expect(formatLanes(result)).toEqual([
      '[1x200 4:00]',
      '[4x25 0:30, 1x200 4:00]',
    ]);
  });

  test('spreads a list over the lanes of its prefix', () => {
    const result = parseLines(
      'Lane 1: 200 on 3:00',
      'Lanes 2-3: 6x50 on :50/:55',
    );

    expect(formatLanes(result)).toEqual([
      '[1x200 3:00]',
      '[6x50 0:50]',
      '[6x50 0:55]',
    ]);
  });

  test('reads a prefix that repeats its noun', () => {
    expect(formatLanes(parseLines('L1/L2: 6x50 on :50'))).toEqual([
      '[6x50 0:50]',
      '[6x50 0:50]',
    ]);
  });

  test('reads a count of rounds after a prefix as no lane', () => {
    expect(formatLanes(parseLines('Lane 1, 3 rounds', '6x50 on :50'))).toEqual([
      '3[6x50 0:50]',
    ]);
  });

  test('warns of a list that is longer than the lanes of its prefix', () => {
    const result = parseLines('Lane 1: 6x50 on :50/:55');

    expect(formatLanes(result)).toEqual(['[6x50 0:50]']);
    expect(formatDiagnostics(result)).toEqual(['1 listLongerThanLanes']);
  });

  test('gives the sets of prefixed rounds to that lane only', () => {
    const result = parseLines(
      'Lane 1: 3 rounds',
      '6x50 on :50',
      'Lane 2: 200 on 4:00',
    );

    expect(formatLanes(result)).toEqual(['3[6x50 0:50]', '[1x200 4:00]']);
  });

  test('refuses a set for lane 6', () => {
    const result = parseLines('200 on 4:00', 'Lane 6: 6x50 on :50');

    expect(formatLanes(result)).toEqual(['[1x200 4:00]']);
    expect(result.diagnostics).toMatchObject([
      {lineNumber: 2, code: 'laneOutOfBounds', params: {value: 6, max: 5}},
    ]);
  });

  test('omits a lane that has no set, with a warning', () => {
    const result = parseLines('Lane 1: 200 on 3:00', 'Lane 3: 200 on 4:00');

    expect(formatLanes(result)).toEqual(['[1x200 3:00]', '[1x200 4:00]']);
    expect(result.diagnostics).toMatchObject([
      {lineNumber: null, code: 'emptyLane', params: {value: '2'}},
    ]);
  });
});

describe('lane suffixes', () => {
  test.each(['(lanes 1-2)', 'lanes 1 & 2', '- for lanes 1-2 only'])(
    'gives a set before %s to those lanes only',
    suffix => {
      const result = parseLines(
        `8x100 on 1:20 ${suffix}`,
        '6x100 on 1:40 lane 3',
      );

      expect(formatLanes(result)).toEqual([
        '[8x100 1:20]',
        '[8x100 1:20]',
        '[6x100 1:40]',
      ]);
      expect(result.diagnostics).toEqual([]);
    },
  );

  test.each([
    '8x100 @ 1:30 (1:45 for lane 3)',
    '8x100 @ 1:30 or 1:45 lane 3',
    '8x100 @ 1:30 with fins (lane 3)',
    '8x100 @ 1:30 in lane 3',
    '8x100 @ 1:30 (lane 7)',
  ])('gives %s to every lane, with a warning', text => {
    const result = parseLines(text);

    expect(formatLanes(result)).toEqual(['[8x100 1:30]']);
    expect(formatDiagnostics(result)).toContain('1 groupNameIgnored');
  });
});

describe('lane sections', () => {
  test.each([
    ['Lane 1:', 'Lane 2:'],
    ['Group 1 (fast)', 'Group 2'],
    ['A:', 'B:'],
    ['Gold (lane 1)', 'Silver (lane 2):'],
  ])('starts sections at %s and %s, after shared sets', (first, second) => {
    const result = parseLines(
      '200 on 4:00',
      first,
      '6x50 on :45',
      '',
      'rest :30',
      second,
      '4x50 on :55',
    );

    expect(formatLanes(result)).toEqual([
      '[1x200 4:00] [6x50 0:45, rest 0:30]',
      '[1x200 4:00] [4x50 0:55]',
    ]);
    expect(result.diagnostics).toEqual([]);
  });

  test('keeps titles inside sections that each have them', () => {
    const result = parseLines(
      'A:\n200 on 3:00\nMain set\n6x50 on :45',
      'B:\n200 on 4:00\nMain set\n4x50 on :55',
    );

    expect(formatLanes(result)).toEqual([
      '[1x200 3:00] [6x50 0:45]',
      '[1x200 4:00] [4x50 0:55]',
    ]);
  });

  test.each([
    ['All lanes:', []],
    ['Cool down', ['5 laneSectionEnded']],
  ])('returns to every lane at %s', (line, expectedDiagnostics) => {
    const result = parseLines(
      'A:\n6x50 on :45',
      'B:\n4x50 on :55',
      line,
      '100 on 2:00',
    );

    expect(formatLanes(result)).toEqual([
      '[6x50 0:45] [1x100 2:00]',
      '[4x50 0:55] [1x100 2:00]',
    ]);
    expect(formatDiagnostics(result)).toEqual(expectedDiagnostics);
  });
});
