import {parseLines} from '../../test/workoutQueries';
import {describeDiagnostic} from './describeDiagnostic';
import type {workoutDiagnostics} from './en/workoutDiagnostics';

test.each([
  ['400 easy', 'Line 1 has no interval, so it ends on your call.'],
  ['\nrelays if there is time', 'Line 2 is not a set and is left out.'],
  ['4x100 on 1:30-35', 'Line 1 has the range 1:30-35. The clock uses 1:30.'],
  [
    '120 x 50 on :45',
    'Line 1 is left out: it has 120 reps, and a set takes 1 to 99.',
  ],
  [
    '4x50 on :03',
    'Line 1 is left out: its time is 0:03, and the clock takes 0:05 to 59:59.',
  ],
])('describes the diagnostic of %j', (text, expected) => {
  expect(parseLines(text).diagnostics.map(describeDiagnostic)).toEqual([
    expected,
  ]);
});

const TEXT_BY_CODE: Record<keyof typeof workoutDiagnostics, string> = {
  untimedSet: '400 easy',
  restWithoutInterval: '5x100 r:15',
  readAsTitle: 'Main set: 1600',
  splitIntoSets: '4x50 as:\n2 @ :50\n2 @ :45',
  noteTruncated: `4x50 on :50 ${'long '.repeat(20)}`,
  ambiguousTime: '4x100 on 1.5',
  ambiguousReps: '4-6 x 50 on :50',
  missingReps: 'kick on 2:00',
  mayNotBeDuration: '5:45 kick set',
  mayHaveParts: '4x50 as:\n2 @ :50',
  bareMinutes: '2x400 on 6',
  timeRange: '4x100 on 1:30-35',
  severalTimes: '4x100 on 1:30 or 1:40',
  intervalTooFast: '4x100 on :20',
  ladderIgnored: '4x100 on 1:30 -5 each',
  spacedLaneList: '4x100 on 1:30 1:40',
  listMayBePerRep: '2x100 on 1:30/1:40',
  listMayBePerRound: '2 x 4x100 on 1:30/1:40',
  listLongerThanLanes: 'A: 4x100 on 1:30/1:40',
  roundsTimeIgnored: '3 rounds on 5:00',
  roundsAppliedAbove: '4x50 on :50\nrepeat twice',
  conflictingRounds: '2x {\n4x50 on :50\n} x 3',
  unopenedBracket: '}',
  groupNameIgnored: 'Fast lane: 4x50 on :40',
  laneSectionEnded: 'A:\n200 easy\nB:\n100 easy\nCool down',
  emptyLane: 'B: 100 easy',
  notASet: 'relays',
  setBreakdown: '4x50 on :50\n25 drill, 25 swim',
  malformedTime: '4x100 on 1:75',
  repsOutOfBounds: '120x50',
  timeOutOfBounds: '4x50 on :03',
  ladderOutOfBounds: '4x50 on :50 +90',
  roundsOutOfBounds: '0 rounds',
  laneOutOfBounds: 'Lane 6:',
  emptyRounds: '3 rounds',
  roundsTooDeep: '2x(2x(2x(2x(2x(2x(4x50))))))',
  inRefusedRounds: '0 rounds\n4x50',
  tooManyLanes: '6/5/4/3/2/1 x 50',
  tooManySetsInRound: '2 x 21 x 4x50',
  tooManySets: '4x50\n'.repeat(201),
  tooManyBlocks: '2 x 4x50\n'.repeat(51),
  textTooLong: ' '.repeat(20_001),
};

test.each(Object.entries(TEXT_BY_CODE))(
  'fills every placeholder of %s',
  (code, text) => {
    const messages = parseLines(text)
      .diagnostics.filter(diagnostic => diagnostic.code === code)
      .map(describeDiagnostic);

    expect(messages).toEqual([
      expect.not.stringMatching(/undefined|null|NaN|missing|%\{/),
    ]);
  },
);
