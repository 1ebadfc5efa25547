import {type Bounds, isWithin} from './limits';

/** Parses `text` as an unsigned integer. Returns null when malformed. */
export function parseInteger(text: string): number | null {
  const normalizedText = text.normalize('NFKC').trim();
  return /^\d+$/.test(normalizedText) ? Number(normalizedText) : null;
}

export function parseBoundedInteger(
  text: string,
  bounds: Bounds,
): number | null {
  const value = parseInteger(text);
  return value !== null && isWithin(value, bounds) ? value : null;
}

/** Formats `value` with a plus or a true minus sign, and 0 with neither. */
export function formatSignedNumber(value: number): string {
  if (value === 0) {
    return '0';
  }
  return value > 0 ? `+${value}` : `−${-value}`;
}
