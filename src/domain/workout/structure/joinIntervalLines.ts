import {classifyLine} from '../line/classifyLine';
import {findSetHead} from '../set/findSetHead';
import {findTimePhrases} from '../set/timePhrases';
import {isOneOf, joinTokens, skipTokens} from '../tokens/tokenQueries';
import {createVocabulary, INTERVAL_NOUNS} from '../tokens/vocabulary';
import type {ClassifiedLine} from '../types';
import {getSingleSet} from './lineQueries';

const QUANTIFIERS = createVocabulary('all each');
const OPENING_WORDS = createVocabulary(
  '@ on with leave leaving go',
  INTERVAL_NOUNS,
);

/** True for `on 1:30`, `Interval: 1:30` and `@ :15 rest`, with no reps or distance. */
function isIntervalLine({tokens}: ClassifiedLine): boolean {
  const start = skipTokens(tokens, 0, QUANTIFIERS);
  if (!isOneOf(tokens[start], OPENING_WORDS)) {
    return false;
  }
  const [phrase] = findTimePhrases(tokens);
  // An interval phrase includes its marker, and a rest phrase does not.
  const phraseStart = phrase?.role === 'rest' ? start + 1 : start;
  return (
    phrase?.start === phraseStart &&
    findSetHead(tokens.slice(phrase.end)) === null
  );
}

/** Reads an interval on a line of its own as the end of the untimed set above it. */
export function joinIntervalLines(lines: ClassifiedLine[]): ClassifiedLine[] {
  const joinedLines: ClassifiedLine[] = [];
  lines.forEach((line, index) => {
    const previous = lines[index - 1];
    if (
      index > 0 &&
      previous === joinedLines.at(-1) &&
      !line.followsBlankLine &&
      isIntervalLine(line) &&
      getSingleSet(previous)?.kind === 'untimed'
    ) {
      const text = `${joinTokens(previous.tokens)} ${joinTokens(line.tokens)}`;
      joinedLines[joinedLines.length - 1] = classifyLine({...previous, text});
    } else {
      joinedLines.push(line);
    }
  });
  return joinedLines;
}
