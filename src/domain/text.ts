export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Truncates `text` to `maxLength` code points, keeping surrogate pairs whole. */
export function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('').trimEnd();
}

/** Trims `text` and replaces each run of whitespace with one space. */
export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}
