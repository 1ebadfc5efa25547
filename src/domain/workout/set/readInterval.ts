import type {Token} from '../tokens/tokenize';
import {getNumber, includesOneOf, omitBracketed} from '../tokens/tokenQueries';
import {ALTERNATION_WORDS} from '../tokens/vocabulary';
import {hasBareAlternative, isAlternativeTime} from './alternativeTimes';
import {isAmbiguousTime, mentionsRest} from './ambiguousTime';
import {isPoolDistance} from './distances';
import {findUnreadStep, mentionsIntervalChange, readLadder} from './ladder';
import type {SetHead} from './setHead';
import {createTiming, selectCodes, type SetTiming} from './setTiming';
import {isBareList} from './timeLists';
import {findTimePhrases, getFirstSeconds, type TimePhrase} from './timePhrases';

/** No lane repeats 100s on less, so a faster time is a rest or a base pace. */
const MIN_SEC_PER_100 = 45;

function isTooFast(intervalsSec: number[], {distances}: SetHead): boolean {
  const distance = distances.reduce(
    (min, value) => Math.min(min, value),
    distances[0] ?? 0,
  );
  return intervalsSec.some(
    seconds => seconds < (distance / 100) * MIN_SEC_PER_100,
  );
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

/** The number of reps, or of distances in `100-200-300`. */
function countSwims(tokens: Token[], head: SetHead): number {
  return head.reps[0] > 1
    ? head.reps[0]
    : omitBracketed(tokens).map(getNumber).filter(isPoolDistance).length;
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
  const step = ladder ?? findUnreadStep(tokens, phrase);
  const hasOtherTimes =
    hasBareAlternative(tokens, phrase) ||
    phrases.some(
      other =>
        other !== phrase &&
        other.end !== step?.end &&
        isAlternativeTime(tokens, other, phrase, head) &&
        !(
          isRepDuration(other, head) &&
          getFirstSeconds(other) <= timing.intervalsSec[0]
        ),
    );
  const timeCount = timing.intervalsSec.length;
  const codes = selectCodes({
    ambiguousTime:
      isAmbiguousTime(tokens.slice(0, ladder?.start), phrase, head) ||
      (!rest && mentionsRest(tokens)),
    severalTimes: hasOtherTimes,
    intervalTooFast: isTooFast(timing.intervalsSec, head),
    ladderIgnored: !ladder && (step !== null || mentionsIntervalChange(tokens)),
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
