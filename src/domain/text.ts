export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Truncates `text` to `maxLength` code points, keeping surrogate pairs whole. */
export function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('').trimEnd();
}

function isUnpairedSurrogate(codePoint: string): boolean {
  return (
    codePoint.length === 1 && codePoint >= '\ud800' && codePoint <= '\udfff'
  );
}

/** Swift's JSON decoder rejects unpaired surrogates, which would stop all sync with the watch. */
export function removeUnpairedSurrogates(text: string): string {
  return Array.from(text)
    .filter(codePoint => !isUnpairedSurrogate(codePoint))
    .join('');
}

/** Prepares typed `text` for storage: well-formed, trimmed, and with single spaces. */
export function normalizeText(text: string): string {
  return removeUnpairedSurrogates(text).trim().replace(/\s+/g, ' ');
}

export function splitLines(text: string): string[] {
  return text.split(/\r\n|[\n\r\v\f\u0085\u2028\u2029]/);
}
