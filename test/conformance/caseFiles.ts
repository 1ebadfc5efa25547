import {mkdirSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import path from 'node:path';

/** The Swift core must compute `expected` from `input`. */
export interface ConformanceCase<Input = unknown, Expected = unknown> {
  input: Input;
  expected: Expected;
}

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../build/conformance');

function getFilePath(name: string): string {
  return path.join(OUTPUT_DIRECTORY, `${name}.json`);
}

export function clearCaseFiles(): void {
  rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
  mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
}

export function writeCaseFile(name: string, cases: ConformanceCase[]): void {
  writeFileSync(getFilePath(name), JSON.stringify(cases));
}

export function readCaseFile<Item>(name: string): Item[] {
  return JSON.parse(readFileSync(getFilePath(name), 'utf8'));
}
