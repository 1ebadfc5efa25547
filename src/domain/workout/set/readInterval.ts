import type {Token} from '../tokens/tokenize';
import {
  getNumber,
  includesOneOf,
  isAttached,
  isLineEnd,
  isOneOf,
  omitBracketed,
  skipTokens,
  type TokenRange,
} from '../tokens/tokenQueries';
import {
  createVocabulary,
  INTERVAL_NOUNS,
  PUNCTUATION,
} from '../tokens/vocabulary';
import {isPoolDistance} from './distances';
import {readDuration} from './durations';
import type {SetHead} from './setHead';
import {
  createTiming,
  MIN_BARE_INTERVAL_SEC,
  selectCodes,
  type SetTiming,
} from './setTiming';
import {isBareList} from './timeLists';
import {findTimePhrases, type TimePhrase} from './timePhrases';

/** No lane repeats 100s on less, so a faster time is a rest or a base pace. */
const MIN_SEC_PER_100 = 45;
/** An unmarked time below this is as likely a rest as an interval. */
const MIN_UNMARKED_INTERVAL_SEC = 30;

const NON_REST_PREFIXES = createVocabulary('no without the extra');
const CHANGE_WORDS = createVocabulary(`
  descend descending ascend ascending drop dropping add decrease decreasing
  increase increasing reduce reducing
`);
const SIGNS = createVocabulary('+ -');
const ALTERNATION_WORDS = createVocabulary(
  'alt alternate alternating odd odds even evens',
);

function isTooFast(intervalsSec: number[], {distances}: SetHead): boolean {
  const distance = distances.reduce(
    (min, value) => Math.min(min, value),
    distances[0] ?? 0,
  );
  return intervalsSec.some(
    seconds => seconds < (distance / 100) * MIN_SEC_PER_100,
  );
}

/** The phrases that can be the interval, the likeliest first. */
function rankCandidates(phrases: TimePhrase[], head: SetHead): TimePhrase[] {
  const marked = phrases.filter(({role}) => role === 'interval');
  const outer = marked.filter(({isBracketed}) => !isBracketed);
  return [
    ...outer.filter(({list}) => !isBareList(list)),
    ...outer.filter(({list}) => isBareList(list)),
    ...phrases.filter(
      ({role, isBracketed, list}) =>
        role === 'unmarked' &&
        !isBracketed &&
        !isTooFast([list.durations[0].seconds], head),
    ),
    ...marked.filter(({isBracketed}) => isBracketed),
  ];
}

/** True when `phrase` may well be something other than the interval. */
function isAmbiguous(
  tokens: Token[],
  phrase: TimePhrase,
  head: SetHead,
): boolean {
  const {list, role, isBracketed} = phrase;
  const [{seconds, form}] = list.durations;
  const endsLine = isLineEnd(omitBracketed(tokens.slice(phrase.end)), 0);
  if (role === 'unmarked') {
    const followsHead =
      skipTokens(tokens, head.end, PUNCTUATION) === list.start;
    if (head.distances.length === 0) {
      return !followsHead;
    }
    return (
      form !== 'clock' ||
      seconds < MIN_UNMARKED_INTERVAL_SEC ||
      !(endsLine || followsHead)
    );
  }
  const value = getNumber(tokens[list.start]);
  const mayBeRepOrDistance =
    isBareList(list) &&
    (value < MIN_BARE_INTERVAL_SEC || isPoolDistance(value));
  const hasPlaceMarker = tokens[list.start - 1]?.text === 'at';
  return isBracketed || (mayBeRepOrDistance && (!endsLine || hasPlaceMarker));
}

function mentionsRest(tokens: Token[]): boolean {
  return tokens.some(
    ({text}, index) =>
      text === 'rest' && !isOneOf(tokens[index - 1], NON_REST_PREFIXES),
  );
}

/** True for a ladder in words, such as `drop the interval by 5`. */
function mentionsLadder(tokens: Token[]): boolean {
  return (
    includesOneOf(tokens, INTERVAL_NOUNS) && includesOneOf(tokens, CHANGE_WORDS)
  );
}

/** Reads the ` -5` or ` +:05` at `start`. */
function readLadderStep(
  tokens: Token[],
  start: number,
): (TokenRange & {stepSec: number}) | null {
  const sign = tokens[start];
  const isSigned =
    isOneOf(sign, SIGNS) &&
    sign.hasSpaceBefore &&
    isAttached(tokens[start + 1]);
  const step = isSigned ? readDuration(tokens, start + 1) : null;
  if (!step || !Number.isInteger(step.seconds)) {
    return null;
  }
  // Subtraction, because negation turns "-0" into negative zero.
  const stepSec = sign.text === '-' ? 0 - step.seconds : step.seconds;
  return {start, end: step.end, stepSec};
}

/** Adds the rest of `6 x :30 kick, :15 rest` to the time of each rep. */
function addRest(timing: SetTiming, rest: SetTiming): SetTiming {
  return {
    ...timing,
    intervalsSec: timing.intervalsSec.map(
      seconds => seconds + rest.intervalsSec[0],
    ),
    text: `${timing.text} + ${rest.text}`,
    ranges: [],
    codes: ['ambiguousTime'],
  };
}

function createUntimedTiming(hasRest: boolean): SetTiming {
  return {
    kind: 'untimed',
    intervalsSec: [],
    ladderStepSec: 0,
    text: '',
    ranges: [],
    codes: [hasRest ? 'restWithoutInterval' : 'untimedSet'],
  };
}

/** Chooses the interval of the set that `head` starts. Without one, the set is untimed. */
export function readInterval(tokens: Token[], head: SetHead): SetTiming {
  const phrases = findTimePhrases(tokens, head);
  const rest = phrases.find(({role}) => role === 'rest');
  const [phrase, ...others] = rankCandidates(phrases, head);
  if (!phrase) {
    return createUntimedTiming(rest !== undefined);
  }
  const timing = createTiming(tokens, phrase);
  const isRepDuration = ({role, start}: TimePhrase): boolean =>
    role === 'unmarked' && start === head.end && head.distances.length === 0;
  if (rest && isRepDuration(phrase)) {
    return addRest(timing, createTiming(tokens, rest));
  }

  const step = readLadderStep(tokens, phrase.end);
  const ladder = step && isLineEnd(tokens, step.end) ? step : null;
  const hasOtherTimes = !others.every(isRepDuration);
  const timeCount = timing.intervalsSec.length;
  const swimCount =
    head.form === 'distance' ? head.distances.length : head.reps[0];
  const codes = selectCodes({
    ambiguousTime:
      isAmbiguous(tokens.slice(0, ladder?.start), phrase, head) ||
      (!rest && mentionsRest(tokens)),
    severalTimes: hasOtherTimes,
    intervalTooFast: isTooFast(timing.intervalsSec, head),
    ladderIgnored: step !== ladder || (!ladder && mentionsLadder(tokens)),
    listMayBePerRep:
      timeCount > 1 &&
      head.reps.length === 1 &&
      (timeCount === swimCount || includesOneOf(tokens, ALTERNATION_WORDS)),
  });
  return {
    ...timing,
    ladderStepSec: ladder?.stepSec ?? 0,
    // A note that lists the other times would mislead without this one.
    ranges: [
      ...(hasOtherTimes ? [] : timing.ranges),
      ...(ladder ? [ladder] : []),
    ],
    codes: [...timing.codes, ...codes],
  };
}
