import type {Token} from '../tokens/tokenize';
import {
  getNumber,
  includesOneOf,
  isLineEnd,
  isNumeric,
  isOneOf,
  omitBracketed,
  skipTokens,
} from '../tokens/tokenQueries';
import {createVocabulary, PUNCTUATION} from '../tokens/vocabulary';
import {isPoolDistance} from './distances';
import {mentionsLadder, readLadder} from './ladder';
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

const ALTERNATIVE_SEPARATORS = createVocabulary(', or');
const NON_REST_PREFIXES = createVocabulary('no without the extra');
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

/** A time in brackets is a note, unless a marker says otherwise. */
function canBeInterval({role, isBracketed}: TimePhrase): boolean {
  return role === 'interval' || (role === 'unmarked' && !isBracketed);
}

/** True for the `1:00` of `6 x 1:00 vertical kick`. */
function isRepDuration({role, start}: TimePhrase, head: SetHead): boolean {
  return (
    role === 'unmarked' && start === head.end && head.distances.length === 0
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
  const hasAtMarker = tokens[list.start - 1]?.text === 'at';
  return isBracketed || (mayBeRepOrDistance && (!endsLine || hasAtMarker));
}

/** True for the 55 of `on 45 or 55` and of `on 45, 55`. */
function hasBareAlternative(tokens: Token[], {end}: TimePhrase): boolean {
  const index = skipTokens(tokens, end, ALTERNATIVE_SEPARATORS);
  return (
    getNumber(tokens[index]) >= MIN_BARE_INTERVAL_SEC &&
    (tokens[end].text === 'or' ||
      isLineEnd(tokens, index + 1) ||
      isNumeric(tokens[skipTokens(tokens, index + 1, ALTERNATIVE_SEPARATORS)]))
  );
}

/** The number of reps, or of distances in `100-200-300`. */
function countSwims(tokens: Token[], head: SetHead): number {
  return head.reps[0] > 1
    ? head.reps[0]
    : omitBracketed(tokens).map(getNumber).filter(isPoolDistance).length;
}

function mentionsRest(tokens: Token[]): boolean {
  return tokens.some(
    ({text}, index) =>
      text === 'rest' && !isOneOf(tokens[index - 1], NON_REST_PREFIXES),
  );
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
  const [phrase] = rankCandidates(phrases, head);
  if (!phrase) {
    return createUntimedTiming(rest !== undefined);
  }
  const timing = createTiming(tokens, phrase);
  if (rest && isRepDuration(phrase, head)) {
    return addRest(timing, createTiming(tokens, rest));
  }

  const ladder = readLadder(tokens, phrase.end);
  const hasOtherTimes =
    hasBareAlternative(tokens, phrase) ||
    phrases.some(
      other =>
        other !== phrase &&
        other.end !== ladder?.end &&
        canBeInterval(other) &&
        !isRepDuration(other, head),
    );
  const timeCount = timing.intervalsSec.length;
  const codes = selectCodes({
    ambiguousTime:
      isAmbiguous(tokens.slice(0, ladder?.start), phrase, head) ||
      (!rest && mentionsRest(tokens)),
    severalTimes: hasOtherTimes,
    intervalTooFast: isTooFast(timing.intervalsSec, head),
    ladderIgnored: !ladder && mentionsLadder(tokens, phrase.end),
    listMayBePerRep:
      timeCount > 1 &&
      head.reps.length === 1 &&
      (timeCount === countSwims(tokens, head) ||
        includesOneOf(tokens, ALTERNATION_WORDS)),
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
