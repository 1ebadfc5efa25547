import {POOL_LENGTH} from '../set/distances';
import type {Token} from '../tokens/tokenize';
import {
  getNumber,
  isAttached,
  isOneOf,
  skipTokens,
} from '../tokens/tokenQueries';
import {
  createVocabulary,
  MULTIPLIERS,
  NUMBER_WORDS,
} from '../tokens/vocabulary';
import type {LaneSelection} from '../types';

export interface LanePrefix {
  lanes: LaneSelection;
  end: number;
}

const LANE_LETTERS = [...'abcdefgh'];
export const LANE_NOUNS = createVocabulary('lane lanes ln group groups grp');
const LANE_ABBREVIATIONS = createVocabulary('l g');
const EVERY_LANE_WORDS = createVocabulary('all everyone everybody');
const RANGE_SEPARATORS = createVocabulary('- to');
const LANE_SEPARATORS = createVocabulary(', & and / +', RANGE_SEPARATORS);
const COUNT_SUFFIXES = createVocabulary('rounds times', MULTIPLIERS);
const PREFIX_ENDINGS = createVocabulary(': - = ,');

/** True for the `L` of `L1` and the `G` of `G2`. */
export function isLaneAbbreviation(tokens: Token[], index: number): boolean {
  return (
    isOneOf(tokens[index], LANE_ABBREVIATIONS) &&
    isAttached(tokens[index + 1]) &&
    getNumber(tokens[index + 1]) < POOL_LENGTH
  );
}

function isLaneNoun(tokens: Token[], index: number): boolean {
  return (
    isOneOf(tokens[index], LANE_NOUNS) || isLaneAbbreviation(tokens, index)
  );
}

/** The 0-based lane that a number or a letter names, or null. */
function readLaneIndex(token: Token | undefined): number | null {
  const laneNumber = NUMBER_WORDS.get(token?.text ?? '') ?? getNumber(token);
  if (Number.isInteger(laneNumber) && laneNumber < POOL_LENGTH) {
    return laneNumber - 1;
  }
  const letterIndex = LANE_LETTERS.indexOf(token?.text ?? '');
  return letterIndex < 0 ? null : letterIndex;
}

/** The lane after the separator at `index`. Null in `Lane 1 - 4 x 100`, where a set follows. */
function readNextLaneIndex(tokens: Token[], index: number): number | null {
  const separator = tokens[index];
  if (!isOneOf(separator, LANE_SEPARATORS)) {
    return null;
  }
  const suffix = tokens[index + 2];
  if (isLaneNoun(tokens, index + 1)) {
    return readLaneIndex(suffix);
  }
  const isDash = separator.text === '-' && separator.hasSpaceBefore;
  const startsSet = isDash
    ? suffix !== undefined && suffix.text !== ':'
    : isOneOf(suffix, COUNT_SUFFIXES);
  return startsSet ? null : readLaneIndex(tokens[index + 1]);
}

/** Reads `2`, `B`, `1-3`, `1/L2` or `1, 2 & 4` at `start`. */
export function readLaneList(
  tokens: Token[],
  start: number,
): LanePrefix | null {
  const lanes = new Set<number>();
  let end = start + 1;
  let laneIndex = readLaneIndex(tokens[start]);
  while (laneIndex !== null) {
    lanes.add(laneIndex);
    const nextIndex = readNextLaneIndex(tokens, end);
    if (nextIndex === null) {
      return {lanes: [...lanes], end};
    }
    if (isOneOf(tokens[end], RANGE_SEPARATORS)) {
      for (let index = laneIndex; index < nextIndex; index++) {
        lanes.add(index);
      }
    }
    laneIndex = nextIndex;
    end += isLaneNoun(tokens, end + 1) ? 3 : 2;
  }
  return null;
}

function readLaneName(tokens: Token[]): LanePrefix | null {
  const [first, second] = tokens;
  if (isLaneNoun(tokens, 0)) {
    return readLaneList(tokens, second?.text === '#' ? 2 : 1);
  }
  const end = isOneOf(second, LANE_NOUNS) ? 2 : 1;
  const isName =
    tokens[end]?.text === ':' || (end === 2 && tokens.length === 2);
  if (isName && isOneOf(first, EVERY_LANE_WORDS)) {
    return {lanes: null, end};
  }
  const letterIndex = LANE_LETTERS.indexOf(first.text);
  return isName && letterIndex >= 0 ? {lanes: [letterIndex], end} : null;
}

/** Reads `Lane 2:`, `L2:`, `Groups 1-2:`, `B:` or `All lanes:` at the start of a line. */
export function readLanePrefix(tokens: Token[]): LanePrefix | null {
  const name = readLaneName(tokens);
  return name && {...name, end: skipTokens(tokens, name.end, PREFIX_ENDINGS)};
}
