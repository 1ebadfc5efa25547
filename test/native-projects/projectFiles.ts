import {existsSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

/** Every path that these functions take or return is relative to this directory. */
export const PROJECT_ROOT = path.join(__dirname, '../..');

export function hasProjectFile(filePath: string): boolean {
  return existsSync(path.join(PROJECT_ROOT, filePath));
}

export function readProjectFile(filePath: string): string {
  return readFileSync(path.join(PROJECT_ROOT, filePath), 'utf8');
}

/** The sorted paths at any depth of `directory` that match `pattern`. */
export function listProjectFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(path.join(PROJECT_ROOT, directory), {
    encoding: 'utf8',
    recursive: true,
  })
    .map(relativePath => path.join(directory, relativePath))
    .filter(filePath => pattern.test(filePath))
    .sort();
}

/** The first capture group of each match of the global `pattern` in `text`. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(match => match[1]);
}
