import type {Token} from './tokenize';
import {NUMBER_WORDS, PUNCTUATION, type Vocabulary} from './vocabulary';

/** The tokens from index `start` up to, and excluding, index `end`. */
export interface TokenRange {
  start: number;
  end: number;
}

export interface NumberList {
  values: number[];
  end: number;
}

export function isOneOf(
  token: Token | undefined,
  vocabulary: Vocabulary,
): boolean {
  return token !== undefined && vocabulary.has(token.text);
}

export function includesOneOf(
  tokens: Token[],
  vocabulary: Vocabulary,
): boolean {
  return tokens.some(token => isOneOf(token, vocabulary));
}

export function isWord(token: Token | undefined): boolean {
  return token?.kind === 'word';
}

export function isNumeric(token: Token | undefined): boolean {
  return token?.kind === 'number' || token?.kind === 'clock';
}

/** True when `token` exists and touches the token before it. */
export function isAttached(token: Token | undefined): boolean {
  return token !== undefined && !token.hasSpaceBefore;
}

/** The value of a number token. NaN, which fails every comparison, for any other. */
export function getNumber(token: Token | undefined): number {
  return token ? token.value : NaN;
}

/** The index of the first token from `start` on that is not in `vocabulary`. */
export function skipTokens(
  tokens: Token[],
  start: number,
  vocabulary: Vocabulary,
  step: 1 | -1 = 1,
): number {
  let index = start;
  while (isOneOf(tokens[index], vocabulary)) {
    index += step;
  }
  return index;
}

/** True when only punctuation follows from `index` on. */
export function isLineEnd(tokens: Token[], index: number): boolean {
  return skipTokens(tokens, index, PUNCTUATION) >= tokens.length;
}

export function omitBracketed(tokens: Token[]): Token[] {
  return tokens.filter(({isBracketed}) => !isBracketed);
}

export function joinTokens(tokens: Token[]): string {
  return tokens
    .map(({text, hasSpaceBefore}) => (hasSpaceBefore ? ` ${text}` : text))
    .join('')
    .trimStart();
}

/** Reads `8` or `8/6/5` at `start`, for as long as `isValid` accepts each number. */
export function readNumberList(
  tokens: Token[],
  start: number,
  isValid: (value: number) => boolean,
): NumberList | null {
  const isInsideList =
    start > 1 &&
    tokens[start - 1]?.text === '/' &&
    tokens[start - 2].kind === 'number';
  if (isInsideList || !isValid(getNumber(tokens[start]))) {
    return null;
  }
  const values = [getNumber(tokens[start])];
  let end = start + 1;
  while (tokens[end]?.text === '/' && isValid(getNumber(tokens[end + 1]))) {
    values.push(getNumber(tokens[end + 1]));
    end += 2;
  }
  return {values, end};
}

/** Reads `8`, `8/6/5` or `eight` at `start`. */
export function readCounts(tokens: Token[], start: number): NumberList | null {
  if (tokens[start]?.kind === 'number') {
    return readNumberList(tokens, start, Number.isInteger);
  }
  const value = NUMBER_WORDS.get(tokens[start]?.text);
  return value ? {values: [value], end: start + 1} : null;
}
