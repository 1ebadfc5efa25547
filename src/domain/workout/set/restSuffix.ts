import type {Token} from '../tokens/tokenize';
import {
  isLineEnd,
  isNumeric,
  isOneOf,
  skipTokens,
} from '../tokens/tokenQueries';
import {BREAK_WORDS, createVocabulary, REST_WORDS} from '../tokens/vocabulary';
import {readDuration} from './durations';
import {isBareList, type TimeList} from './timeLists';

/** A time up to this is typical of a rest after each rep, or of a gap between swimmers. */
export const MAX_GAP_SEC = 30;

const SIDE_WORDS = createVocabulary('arm leg hand l left');
const SIDE_SEPARATORS = createVocabulary('/ - & and . ,');
const POSITION_WORDS = createVocabulary('after between before halfway');
const OFF_OBJECTS = createVocabulary(
  'the a of each every block blocks wall walls turn turns dive @ :',
);

/** True for the `R` of `R arm` and `R/L`, which means right. */
function isRightSide(tokens: Token[], index: number, list: TimeList): boolean {
  const next = tokens[skipTokens(tokens, index + 1, SIDE_SEPARATORS)];
  // After a short time, "R side kick" is a rest and a drill.
  const isSide =
    next?.text === 'side' && list.durations[0].seconds > MAX_GAP_SEC;
  return tokens[index].text === 'r' && (isSide || isOneOf(next, SIDE_WORDS));
}

/** True when the rest word at `index` has a time of its own: `on 1:30 rest :20`. */
function hasOwnTime(
  tokens: Token[],
  index: number,
  list: TimeList,
  hasMarker: boolean,
): boolean {
  const next = readDuration(tokens, index + 1);
  if (!next) {
    return false;
  }
  const [{seconds}] = list.durations;
  const hasTimeForm = next.form !== 'bare';
  const hasPosition = isOneOf(tokens[next.end], POSITION_WORDS);
  return next.seconds < seconds
    ? hasTimeForm || hasPosition || isLineEnd(tokens, next.end)
    : hasTimeForm && hasPosition && hasMarker && seconds > MAX_GAP_SEC;
}

/** True for the `15 sec` of `30 sec on 15 sec off`; false for `8x50 on :50 off the blocks`. */
function isOffTime(tokens: Token[], {end}: TimeList): boolean {
  const next = tokens[end + 1];
  return (
    tokens[end]?.text === 'off' &&
    !isOneOf(next, OFF_OBJECTS) &&
    // The "off" of "4 x 100 off 1:40" marks the interval.
    !isNumeric(next)
  );
}

/** True when the word at `suffixIndex` makes `list` a rest. */
export function hasRestSuffix(
  tokens: Token[],
  list: TimeList,
  suffixIndex: number,
  hasMarker: boolean,
): boolean {
  const suffix = tokens[suffixIndex];
  if (isOneOf(suffix, REST_WORDS)) {
    return (
      !isRightSide(tokens, suffixIndex, list) &&
      !hasOwnTime(tokens, suffixIndex, list, hasMarker)
    );
  }
  return isOneOf(suffix, BREAK_WORDS)
    ? !hasMarker && !isBareList(list)
    : isOffTime(tokens, list);
}
