import {CLOSING_BRACKETS, OPENING_BRACKETS} from './vocabulary';

type TokenKind = 'number' | 'clock' | 'word' | 'symbol';

export interface Token {
  kind: TokenKind;
  text: string;
  hasSpaceBefore: boolean;
  /** True for a pair of brackets and all between them; false for an unpaired bracket. */
  isBracketed: boolean;
}

/** The first pattern that matches wins. Any other character is a symbol. */
const TOKEN_PATTERNS: [TokenKind, RegExp][] = [
  ['word', /[a-z\u00df-\u1fff]+|'s\b/y],
  // 3,200
  ['number', /1?\d,\d{3}(?!\d)/y],
  // 1:30, :45, 0:01:30 and 1:27.5, but not the 2:10 of "lane 2:10x100"
  ['clock', /\d{0,2}(:\d\d){1,2}(\.\d\d?)?(?!\d| ?x ?\d\d)/y],
  // 1.30
  ['clock', /\d{1,2}\.\d\d(?!\d)/y],
  // 1,30, 1;30 and 1'30
  ['clock', /\d[,;']\d\d(?!\d)/y],
  // .45 and :5, unless the punctuation ends a word
  ['clock', /\B(\.\d\d|:\d)(?![\d:x])/y],
  ['number', /\d+(\.\d(?![\dx]))?/y],
];
const WHITESPACE = /\s/;

function readToken(text: string, offset: number): Token {
  const hasSpaceBefore = WHITESPACE.test(text.charAt(offset - 1));
  for (const [kind, pattern] of TOKEN_PATTERNS) {
    pattern.lastIndex = offset;
    const match = pattern.exec(text);
    if (match) {
      return {kind, text: match[0], hasSpaceBefore, isBracketed: false};
    }
  }
  return {
    kind: 'symbol',
    text: text[offset],
    hasSpaceBefore,
    isBracketed: false,
  };
}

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
  let offset = 0;
  while (offset < text.length) {
    if (WHITESPACE.test(text[offset])) {
      offset++;
    } else {
      const token = readToken(text, offset);
      tokens.push(token);
      offset += token.text.length;
    }
  }
  return markBrackets(tokens);
}
