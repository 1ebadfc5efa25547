import {MAX_NOTE_LENGTH} from '../../limits';
import {truncateText} from '../../text';
import {checkSetBounds} from '../bounds';
import {createFinding} from '../diagnostics';
import type {Token} from '../tokens/tokenize';
import type {Statement} from '../types';
import {describeSet, formatRemainder} from './describeSet';
import {findSetHead} from './findSetHead';
import {readInterval} from './readInterval';
import {readStandaloneTime} from './readStandaloneTime';
import type {SetHead} from './setHead';
import {getTimingFindings, type SetTiming} from './setTiming';
import {hasUnreadReps} from './unreadReps';

function createSetStatements(
  tokens: Token[],
  head: SetHead | null,
  timing: SetTiming,
): Statement[] {
  const {kind, intervalsSec, ladderStepSec, text} = timing;
  const {reps, distances} = head ?? {reps: [1], distances: []};
  const usedRanges = head
    ? [head, head.repsRange ?? head, ...timing.ranges]
    : timing.ranges;
  const {labelSuffix, note: fullNote} =
    kind === 'rest'
      ? {labelSuffix: '', note: formatRemainder(tokens, usedRanges)}
      : describeSet(tokens, head, usedRanges);
  const note =
    fullNote.length > MAX_NOTE_LENGTH
      ? truncateText(fullNote, MAX_NOTE_LENGTH)
      : fullNote;
  const draft = {
    kind,
    reps,
    distances,
    intervalsSec,
    ladderStepSec,
    labelSuffix,
    note,
  };

  const refusal = intervalsSec.every(Number.isSafeInteger)
    ? checkSetBounds(draft)
    : createFinding('malformedTime', {text});
  if (refusal) {
    return [refusal];
  }
  const findings = getTimingFindings(timing);
  if (
    head &&
    kind === 'timed' &&
    (head.isAmbiguous || hasUnreadReps(tokens, head, intervalsSec.length))
  ) {
    findings.push(createFinding('ambiguousReps', {value: reps.join('/')}));
  }
  if (note !== fullNote) {
    findings.push(createFinding('noteTruncated', {max: MAX_NOTE_LENGTH}));
  }
  return [{type: 'set', draft}, ...findings];
}

/** Reads `tokens` as one set and its findings, or as the one finding that refuses it. */
export function readSet(tokens: Token[]): Statement[] {
  const head = findSetHead(tokens);
  const timing = head ? readInterval(tokens, head) : readStandaloneTime(tokens);
  if (!timing) {
    return [createFinding('notASet')];
  }
  // "25/50/75 kick" is one swim after another: all description, and one lane.
  const isDistanceSequence =
    head?.form === 'distance' &&
    head.distances.length > 1 &&
    timing.kind === 'untimed';
  return createSetStatements(tokens, isDistanceSequence ? null : head, timing);
}
