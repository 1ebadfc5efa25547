import {formatClock} from '../../clockText';
import type {SetKind} from '../../types';
import {createFinding, type DiagnosticCode, type Finding} from '../diagnostics';
import type {Token} from '../tokens/tokenize';
import {joinTokens, type TokenRange} from '../tokens/tokenQueries';
import type {LaneValues} from '../types';
import {SECONDS_PER_MINUTE} from './durations';
import type {TimePhrase} from './timePhrases';

export interface SetTiming {
  kind: SetKind;
  /** Empty for an untimed set. NaN for a malformed time. */
  intervalsSec: LaneValues;
  ladderStepSec: number;
  /** The time as written. */
  text: string;
  /** The tokens that the timing accounts for, which are kept out of the note. */
  ranges: TokenRange[];
  /** Each code's message may name `text` and `intervalsSec`. */
  codes: DiagnosticCode[];
}

/** A bare interval below this is minutes. */
export const MIN_BARE_INTERVAL_SEC = 15;
/** A bare number below this is too short for seconds, so it is certainly minutes. */
const MIN_AMBIGUOUS_NUMBER = 5;

/** The codes whose condition holds. */
export function selectCodes(
  conditions: Partial<Record<DiagnosticCode, boolean>>,
): DiagnosticCode[] {
  const codes = Object.keys(conditions) as DiagnosticCode[];
  return codes.filter(code => conditions[code]);
}

/** Converts `phrase` to whole seconds, with a code for each guess that this takes. */
export function createTiming(tokens: Token[], phrase: TimePhrase): SetTiming {
  const {list} = phrase;
  const isRest = phrase.role === 'rest';
  const minBareSec = isRest ? MIN_AMBIGUOUS_NUMBER : MIN_BARE_INTERVAL_SEC;
  const exactSec = list.durations.map(({form, seconds}) =>
    form === 'bare' && seconds < minBareSec
      ? seconds * SECONDS_PER_MINUTE
      : seconds,
  );
  const hasAmbiguousUnit = list.durations.some(
    ({form, seconds}) =>
      form === 'bare' &&
      seconds >= MIN_AMBIGUOUS_NUMBER &&
      seconds < MIN_BARE_INTERVAL_SEC,
  );
  const hasFraction = list.durations.some(
    ({seconds}) => !Number.isInteger(seconds),
  );
  return {
    kind: isRest ? 'rest' : 'timed',
    intervalsSec: exactSec.map(Math.round),
    ladderStepSec: 0,
    text: joinTokens(tokens.slice(list.start, list.end)),
    ranges: phrase.isBracketed && !isRest ? [] : [phrase],
    codes: selectCodes({
      bareMinutes: hasAmbiguousUnit && !isRest,
      ambiguousTime:
        hasFraction || list.isAbbreviated || (hasAmbiguousUnit && isRest),
      timeRange: list.hasRange,
      spacedLaneList: list.isSpaced,
    }),
  };
}

export function getTimingFindings({
  codes,
  intervalsSec,
  text,
}: SetTiming): Finding[] {
  return codes.map(code =>
    intervalsSec.length > 0
      ? createFinding(code, {
          text,
          value: intervalsSec.map(formatClock).join('/'),
        })
      : createFinding(code),
  );
}
