import type {Token} from './tokenize';
import {NUMBER_WORDS} from './vocabulary';

const TEENS = 'thirteen fourteen fifteen sixteen seventeen eighteen nineteen';
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety';

/** The words up to twelve stay words, because they are common in notes: `one arm`. */
const LARGE_NUMBER_WORDS = new Map([
  ...TEENS.split(' ').map((word, index) => [word, 13 + index] as const),
  ...TENS.split(' ').map((word, index) => [word, 20 + 10 * index] as const),
]);

/** Replaces `thirty` and `forty-five` with number tokens. */
export function convertNumberWords(tokens: Token[]): Token[] {
  const converted: Token[] = [];
  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index];
    let value = LARGE_NUMBER_WORDS.get(token.text);
    if (value === undefined) {
      converted.push(token);
      continue;
    }
    const onesIndex = tokens[index + 1]?.text === '-' ? index + 2 : index + 1;
    const ones = NUMBER_WORDS.get(tokens[onesIndex]?.text);
    if (value % 10 === 0 && ones !== undefined && ones < 10) {
      value += ones;
      index = onesIndex;
    }
    converted.push({...token, kind: 'number', text: String(value), value});
  }
  return converted;
}
