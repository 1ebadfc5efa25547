import {hasStatement} from '../line/classifyLine';
import {isLaneAbbreviation, LANE_NOUNS} from '../line/lanePrefix';
import {isPoolDistance} from '../set/distances';
import type {Token} from '../tokens/tokenize';
import {
  getNumber,
  isNumeric,
  isOneOf,
  isWord,
  joinTokens,
} from '../tokens/tokenQueries';
import {
  createVocabulary,
  GROUP_NAMES,
  LEAD_IN_WORDS,
  PACE_WORDS,
} from '../tokens/vocabulary';
import type {ClassifiedLine} from '../types';
import {addFinding, getSingleSet} from './lineQueries';

const GROUP_NOUNS = createVocabulary('squad squads sprinters else', LANE_NOUNS);
/** Words around a group noun that names no group: `each lane`, `lane rope`. */
const GENERIC_PREFIXES = createVocabulary(
  'all each every per your a the same whole by of switch change across',
);
const GENERIC_SUFFIXES = createVocabulary(
  'line lines rope ropes leader leaders mates order',
);
/** After a set, these words give its effort instead. */
const LEADING_NAMES = createVocabulary(
  'fast faster fastest medium middle slow slower slowest',
  GROUP_NAMES,
);
const NAME_ENDINGS = createVocabulary(': - = ( / team');
const ALTERNATIVE_WORDS = createVocabulary('or option alternatively others');

function mentionsGroup(tokens: Token[]): boolean {
  return tokens.some(({text}, index) =>
    GROUP_NOUNS.has(text)
      ? !isOneOf(tokens[index - 1], GENERIC_PREFIXES) &&
        !isOneOf(tokens[index + 1], GENERIC_SUFFIXES)
      : text === 'l' && isLaneAbbreviation(tokens, index),
  );
}

/** The name in `Gold`, `Gold 2: 8x100`, `1:20 base: 8x100` or `8x100 (gold)`, or null. */
function readGroupName(tokens: Token[]): string | null {
  const [first, second, third] = tokens;
  const isBaseLabel =
    first.kind === 'clock' &&
    isOneOf(second, PACE_WORDS) &&
    third?.text === ':';
  if (
    isBaseLabel ||
    (isOneOf(first, LEADING_NAMES) &&
      (!second || isOneOf(second, NAME_ENDINGS)))
  ) {
    return first.text;
  }
  const isArticle = first.text === 'a' && isPoolDistance(getNumber(second));
  if (isOneOf(first, GROUP_NAMES) && isNumeric(second) && !isArticle) {
    return joinTokens([first, second]);
  }
  const [opening, name] = tokens.slice(-3);
  return opening.text === '(' && isOneOf(name, GROUP_NAMES) ? name.text : null;
}

function getGroupName({tokens, statements}: ClassifiedLine): string | null {
  const isGroupTitle =
    !hasStatement(statements, 'set') && mentionsGroup(tokens);
  return isGroupTitle ? joinTokens(tokens) : readGroupName(tokens);
}

function hasUnknownLabel({tokens}: ClassifiedLine): boolean {
  return (
    tokens[1]?.text === ':' &&
    isWord(tokens[0]) &&
    !isOneOf(tokens[0], LEAD_IN_WORDS)
  );
}

/** True for `Sharks: 8x100 on 1:20` beside `Otters: 6x100 on 1:40`. */
function isVersionOf(
  line: ClassifiedLine,
  other: ClassifiedLine | undefined,
): boolean {
  if (!other || !hasUnknownLabel(line) || !hasUnknownLabel(other)) {
    return false;
  }
  const distance = getSingleSet(line)?.distances[0];
  return (
    distance !== undefined && distance === getSingleSet(other)?.distances[0]
  );
}

function isSetForSomeSwimmers({tokens, statements}: ClassifiedLine): boolean {
  return (
    (isOneOf(tokens[0], ALTERNATIVE_WORDS) &&
      hasStatement(statements, 'set', 'title')) ||
    (hasStatement(statements, 'set', 'openRounds') && mentionsGroup(tokens))
  );
}

/**
 * Warns of a line for every lane that names some of the swimmers: `Fast lane:`,
 * `Gold:`. A name does not say which lane it is. One name alone is usually the
 * title of the practice, so a name counts only when the text has another.
 */
export function flagNamedGroups(lines: ClassifiedLine[]): ClassifiedLine[] {
  const names = lines.map(line =>
    line.hasLaneName ? null : getGroupName(line),
  );
  const hasSeveralNames = new Set(names.filter(Boolean)).size > 1;
  return lines.map((line, index) => {
    const isFlagged =
      !line.hasLaneName &&
      ((hasSeveralNames && names[index] !== null) ||
        isSetForSomeSwimmers(line) ||
        isVersionOf(line, lines[index - 1]) ||
        isVersionOf(line, lines[index + 1]));
    return isFlagged ? addFinding(line, 'groupNameIgnored') : line;
  });
}
