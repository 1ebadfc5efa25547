import {checkLaneBounds} from '../bounds';
import {findTimePhrases} from '../set/timePhrases';
import type {Token} from '../tokens/tokenize';
import {
  includesOneOf,
  isLineEnd,
  isOneOf,
  skipTokens,
} from '../tokens/tokenQueries';
import {
  CLOSING_BRACKETS,
  createVocabulary,
  OPENING_BRACKETS,
} from '../tokens/vocabulary';
import type {LaneSelection} from '../types';
import {LANE_NOUNS, readLaneList} from './lanePrefix';

interface LaneSuffix {
  lanes: LaneSelection;
  start: number;
}

const CONNECTORS = createVocabulary('for , -');
const CLAUSE_SEPARATORS = createVocabulary(', ; or with');
const SUFFIX_ENDINGS = createVocabulary('only', CLOSING_BRACKETS);

/** False for `on 1:30, 1:45` and `on 1:30 with fins`, where the lanes may take the last part only. */
function isOneClause(tokens: Token[], isBeforeBracket: boolean): boolean {
  const [phrase] = findTimePhrases(tokens);
  if (!phrase) {
    return isBeforeBracket && !includesOneOf(tokens, CLAUSE_SEPARATORS);
  }
  const {durations, isSpaced} = phrase.list;
  return (
    phrase.end === tokens.length &&
    (durations.length === 1 || (isBeforeBracket && !isSpaced))
  );
}

/** Reads the `(lanes 1-2)` or `lane 1` that ends a line and applies to all of it. */
export function readLaneSuffix(tokens: Token[]): LaneSuffix | null {
  const nounIndex = tokens.findIndex(({text}) => LANE_NOUNS.has(text));
  const list = nounIndex > 0 ? readLaneList(tokens, nounIndex + 1) : null;
  if (
    !list ||
    checkLaneBounds(list.lanes) ||
    !isLineEnd(tokens, skipTokens(tokens, list.end, SUFFIX_ENDINGS))
  ) {
    return null;
  }
  const {isBracketed} = tokens[nounIndex];
  const previousIndex = skipTokens(tokens, nounIndex - 1, CONNECTORS, -1);
  const start = isBracketed ? previousIndex : previousIndex + 1;
  const isSuffix =
    start > 0 &&
    isBracketed === isOneOf(tokens[previousIndex], OPENING_BRACKETS) &&
    isOneClause(tokens.slice(0, start), isBracketed);
  return isSuffix ? {lanes: list.lanes, start} : null;
}
