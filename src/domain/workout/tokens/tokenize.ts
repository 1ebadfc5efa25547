import {convertNumberWords} from './numberWords';
import {CLOSING_BRACKETS, OPENING_BRACKETS} from './vocabulary';

type TokenKind = 'number' | 'clock' | 'word' | 'symbol';

export interface Token {
  kind: TokenKind;
  text: string;
  /** NaN unless `kind` is `number`. */
  value: number;
  hasSpaceBefore: boolean;
  /** True for a pair of brackets and all between them; false for an unpaired bracket. */
  isBracketed: boolean;
}

/** The first pattern that matches wins. A pattern must not capture. */
const TOKEN_PATTERNS: [TokenKind, RegExp][] = [
  ['word', /[a-z\u00df-\u1fff]+|'s\b/],
  // 3,200
  ['number', /1?\d,\d{3}(?!\d)/],
  // 1:30, :45, 0:01:30 and 1:27.5, but not the 2:10 of "lane 2:10x100"
  ['clock', /\d{0,2}(?::\d\d){1,2}(?:\.\d\d?)?(?!\d| ?x ?\d\d)/],
  // 1.30
  ['clock', /\d{1,2}\.\d\d(?!\d)/],
  // 1,30, 1;30 and 1'30
  ['clock', /\d[,;']\d\d(?!\d)/],
  // .45 and :5, unless the punctuation ends a word
  ['clock', /\B(?:\.\d\d|:\d)(?![\d:x])/],
  ['number', /\d+(?:\.\d(?![\dx]))?/],
  ['symbol', /\S/],
];
/** Group `n` captures `TOKEN_PATTERNS[n - 1]`. */
const TOKEN = new RegExp(
  TOKEN_PATTERNS.map(([, pattern]) => `(${pattern.source})`).join('|'),
  'g',
);

/** Maps the index of each paired opening bracket to the index of its closing bracket. */
export function pairBrackets(tokens: Token[]): Map<number, number> {
  const closingIndexes = new Map<number, number>();
  const openIndexes: number[] = [];
  tokens.forEach(({text}, index) => {
    if (OPENING_BRACKETS.has(text)) {
      openIndexes.push(index);
    } else if (CLOSING_BRACKETS.has(text)) {
      const openIndex = openIndexes.pop();
      if (openIndex !== undefined) {
        closingIndexes.set(openIndex, index);
      }
    }
  });
  return closingIndexes;
}

/** Recomputes `isBracketed`, which changes when `tokens` is cut out of a bracket. */
export function markBrackets(tokens: Token[]): Token[] {
  const closingIndexes = pairBrackets(tokens);
  let lastBracketedIndex = -1;
  return tokens.map((token, index) => {
    lastBracketedIndex = Math.max(
      lastBracketedIndex,
      closingIndexes.get(index) ?? -1,
    );
    const isBracketed = index <= lastBracketedIndex;
    return isBracketed === token.isBracketed ? token : {...token, isBracketed};
  });
}

/** Splits one normalized line into tokens. */
export function tokenizeLine(text: string): Token[] {
  const tokens: Token[] = [];
  let previousEnd = 0;
  for (let match = TOKEN.exec(text); match; match = TOKEN.exec(text)) {
    const tokenText = match[0];
    const [kind] = TOKEN_PATTERNS[match.indexOf(tokenText, 1) - 1];
    tokens.push({
      kind,
      text: tokenText,
      value: kind === 'number' ? Number(tokenText.replace(',', '')) : NaN,
      hasSpaceBefore: match.index > previousEnd,
      isBracketed: false,
    });
    previousEnd = TOKEN.lastIndex;
  }
  return markBrackets(convertNumberWords(tokens));
}
