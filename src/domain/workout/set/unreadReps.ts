import type {Token} from '../tokens/tokenize';
import {
  getNumber,
  includesOneOf,
  isAttached,
  isLineEnd,
  isOneOf,
  joinTokens,
  omitBracketed,
} from '../tokens/tokenQueries';
import {BREATHING_WORDS, createVocabulary} from '../tokens/vocabulary';
import {isPoolDistance} from './distances';
import {findRepeatHead, type SetHead} from './setHead';

const COUNT_ENDINGS = createVocabulary('twice rounds times');
const EACH_STROKE = /^(of )?each stroke/;

/** True for `100-200-300` and `100, 200, 300`. */
function startsDistanceSequence(following: Token[]): boolean {
  const [separator, distance, next] = following;
  const isSeparator =
    separator?.text === ',' ||
    (separator?.text === '-' && (isAttached(separator) || next?.text === '-'));
  return isSeparator && isPoolDistance(getNumber(distance));
}

/** True for `3x100 free 3x100 back`; false for `4x100 as 2x50`, which divides one rep. */
function hasSecondSet(following: Token[], head: SetHead): boolean {
  const second = findRepeatHead(following);
  return (
    second !== null && second.reps[0] * second.distances[0] > head.distances[0]
  );
}

/** True for `twice`, `3 rounds` or `x2` at the end of the line. */
function endsInCount(following: Token[]): boolean {
  return following.some(
    (token, index) =>
      (isOneOf(token, COUNT_ENDINGS) ||
        (following[index - 1]?.text === 'x' && getNumber(token) < 10)) &&
      isLineEnd(following, index + 1),
  );
}

/** True when a line with `timeCount` intervals may ask for more swims than `head.reps`. */
export function hasUnreadReps(
  tokens: Token[],
  head: SetHead,
  timeCount: number,
): boolean {
  const following = omitBracketed(tokens.slice((head.repsRange ?? head).end));
  return (
    (endsInCount(following) && !includesOneOf(following, BREATHING_WORDS)) ||
    EACH_STROKE.test(joinTokens(following.slice(0, 3))) ||
    (head.form === 'distance'
      ? timeCount === 1 &&
        (head.distances[0] < head.distances[1] ||
          startsDistanceSequence(following))
      : hasSecondSet(following, head))
  );
}
