import type {DiagnosticCode} from 'domain/workout/diagnostics';

export const workoutDiagnostics = {
  untimedSet: 'Line %{lineNumber} has no interval, so it ends on your call.',
  restWithoutInterval:
    'Line %{lineNumber} has a rest but no interval, so it ends on your call.',
  readAsTitle: 'Line %{lineNumber} is read as a title, not a set.',
  splitIntoSets: 'Line %{lineNumber} is swum as the sets below it.',
  noteTruncated:
    'Line %{lineNumber} has a long note. The first %{max} characters are kept.',

  ambiguousTime:
    'Line %{lineNumber} goes on %{value}, read from “%{text}”. Check that time.',
  ambiguousReps:
    'Line %{lineNumber} is read with a rep count of %{value}. Check the reps.',
  missingReps:
    'Line %{lineNumber} has no reps or distance, so it is one swim on %{value}.',
  mayNotBeDuration:
    'Line %{lineNumber} runs for %{value}. If “%{text}” is a time of day or a result, take it out.',
  mayHaveParts:
    'Line %{lineNumber} runs as well as the sets below it. If they are its parts, take it out.',
  bareMinutes:
    'Line %{lineNumber}: “%{text}” is read as %{value}. For seconds, put a colon first, like :10.',
  timeRange:
    'Line %{lineNumber} has the range %{text}. The clock uses %{value}.',
  severalTimes:
    'Line %{lineNumber} has more than one time. The clock uses %{value}.',
  intervalTooFast:
    'Line %{lineNumber} goes on %{value}, which is very fast for the distance. Is it a rest or a base pace?',
  ladderIgnored:
    'Line %{lineNumber} stays on %{value}. For a ladder, end the line with the step, like -5.',
  spacedLaneList:
    'Line %{lineNumber} has times side by side, read as one per lane: %{value}.',
  listMayBePerRep:
    'Line %{lineNumber}: %{value} is read as one time per lane. For one per rep, give each its own line.',
  listMayBePerRound:
    'Line %{lineNumber}: %{value} is read as one time per lane. For one per round, write each round out.',
  listLongerThanLanes:
    'Line %{lineNumber} lists more values than the lanes it is for. The extra ones are not used.',
  roundsTimeIgnored:
    'Line %{lineNumber} starts rounds, and its time is not used. Put intervals and rests on the lines below.',
  roundsAppliedAbove:
    'Line %{lineNumber} has no sets below it, so it repeats the sets above.',
  conflictingRounds:
    'Line %{lineNumber} gives a second number of rounds. The first, %{value}, is used.',
  unopenedBracket: 'Line %{lineNumber} closes a bracket that was never opened.',
  groupNameIgnored:
    'Line %{lineNumber} may be for some swimmers only, but it has no lane of its own. Start it with one, like “Lane 2:”.',
  laneSectionEnded: 'Line %{lineNumber} starts a part that every lane swims.',
  emptyLane: 'There are no sets for lane %{value}, so the later lanes move up.',

  notASet: 'Line %{lineNumber} is not a set and is left out.',
  setBreakdown:
    'Line %{lineNumber} describes the set above it and is left out.',
  malformedTime:
    'Line %{lineNumber} is left out: “%{text}” is not a time. Write it like 1:30 or :45.',
  repsOutOfBounds:
    'Line %{lineNumber} is left out: it has %{value} reps, and a set takes %{min} to %{max}.',
  timeOutOfBounds:
    'Line %{lineNumber} is left out: its time is %{value}, and the clock takes %{min} to %{max}.',
  ladderOutOfBounds:
    'Line %{lineNumber} is left out: its ladder step is %{value} seconds, and the most is %{max} either way.',
  roundsOutOfBounds:
    'Line %{lineNumber} is left out: it has %{value} rounds, and a block takes %{min} to %{max}.',
  laneOutOfBounds:
    'Line %{lineNumber} is left out: it is for lane %{value}, and lanes go from %{min} to %{max}.',
  emptyRounds: 'Line %{lineNumber} has no sets to repeat and is left out.',
  roundsTooDeep:
    'Line %{lineNumber} is left out: rounds inside rounds go at most %{max} deep.',
  inRefusedRounds:
    'Line %{lineNumber} is left out with the rounds of line %{roundsLineNumber}.',
  tooManyLanes:
    'Line %{lineNumber} is left out: it lists %{value} lanes, and the limit is %{max}.',
  tooManySetsInRound:
    'Line %{lineNumber} is left out: one round has %{value} sets, and the limit is %{max}.',
  tooManySets:
    'Line %{lineNumber} is left out: a practice holds %{max} sets at most.',
  tooManyBlocks:
    'Line %{lineNumber} is left out: a practice holds %{max} blocks at most.',
  textTooLong: 'This workout is over %{max} characters. Shorten it to load it.',
} satisfies Record<DiagnosticCode, string>;
