import {removeUnpairedSurrogates, splitLines} from '../text';
import type {SourceLine} from './types';

const TAB_WIDTH = 4;
const BULLET = /^[-*+>•◦‣⁃∙·▪▫■□●○◆►▸→➢➤✓✔☐\uf0a7\uf0b7]+\s?/;
const LIST_NUMBER = /^\(?(\d\d?|[a-z])[.)](\s|$)/;
const DIVIDER = /^[\s=_~#*.-]*$/;

/** Applied in order, after NFKC has replaced no-break spaces and full-width forms. */
const REPLACEMENTS: [RegExp, string][] = [
  // Control characters other than whitespace, then invisible characters.
  [/[^\s -\uffff]/g, ''],
  [/[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g, ''],
  [/[\u2010-\u2015\u2212]/g, '-'],
  [/[‘’′`]/g, "'"],
  [/[“”]|''/g, '"'],
  [/[×✕✖]/g, 'x'],
  // Markdown headings, emphasis and table borders.
  [/^#+ /, '= '],
  [/\*\*|__/g, ''],
  [/\|/g, ' '],
];

function normalizeCharacters(text: string): string {
  return REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    removeUnpairedSurrogates(text)
      .replaceAll('½', '.5')
      .normalize('NFKC')
      .toLowerCase(),
  );
}

/** Removes a leading `marker` and keeps the indentation on both sides of it. */
function removeListMarker(line: string, marker: RegExp): string {
  const content = line.trimStart();
  const indentation = line.slice(0, line.length - content.length);
  return indentation + content.replace(marker, '');
}

function measureIndent(line: string): number {
  const indentation = line.slice(0, line.length - line.trimStart().length);
  return indentation.replaceAll('\t', ' '.repeat(TAB_WIDTH)).length;
}

/** Splits `text` into lowercase lines. A divider such as `-----` counts as blank. */
export function normalizeLines(text: string): SourceLine[] {
  const lines: SourceLine[] = [];
  splitLines(text)
    .map(normalizeCharacters)
    .forEach((rawLine, index) => {
      const line = [BULLET, LIST_NUMBER].reduce(removeListMarker, rawLine);
      if (!DIVIDER.test(line)) {
        lines.push({
          lineNumber: index + 1,
          indent: measureIndent(line),
          followsBlankLine: lines.at(-1)?.lineNumber !== index,
          text: line.trim(),
        });
      }
    });
  return lines;
}
