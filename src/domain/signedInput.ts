import {parseBoundedInteger} from './numberText';

/** A signed integer being entered: the digits as typed, and a separately chosen sign. */
export interface SignedInput {
  sign: 'minus' | 'plus';
  digits: string;
}

const LEADING_SIGN = /^\s*([-−–+])\s*/;

export function createSignedInput(value: number): SignedInput {
  return {sign: value > 0 ? 'plus' : 'minus', digits: String(Math.abs(value))};
}

/** Splits typed `text`. A leading sign in it overrides `currentSign`. */
export function readSignedText(
  text: string,
  currentSign: SignedInput['sign'],
): SignedInput {
  const match = LEADING_SIGN.exec(text);
  if (!match) {
    return {sign: currentSign, digits: text};
  }
  return {
    sign: match[1] === '+' ? 'plus' : 'minus',
    digits: text.slice(match[0].length),
  };
}

/** The digits with their sign, which zero and empty text do not show. */
export function formatSignedInput({sign, digits}: SignedInput): string {
  if (Number(digits) === 0) {
    return digits;
  }
  return (sign === 'plus' ? '+' : '−') + digits;
}

/** Empty digits are 0. Returns null when they are malformed or above `maxMagnitude`. */
export function parseSignedInput(
  {sign, digits}: SignedInput,
  maxMagnitude: number,
): number | null {
  const magnitude = parseBoundedInteger(digits.trim() || '0', {
    min: 0,
    max: maxMagnitude,
  });
  return magnitude && sign === 'minus' ? -magnitude : magnitude;
}
