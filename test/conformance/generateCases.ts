// Usage: npx tsx test/conformance/generateCases.ts [SEED]
// Writes the cases that the tests of ios/DeckhandCore replay.
import fc from 'fast-check';

import {clearCaseFiles, type ConformanceCase, writeCaseFile} from './caseFiles';
import {
  clockCaseArbitrary,
  commandCaseArbitrary,
  rolloverCaseArbitrary,
} from './clockCases';
import {editCaseArbitrary} from './editCases';
import {createEnvelopeCases} from './envelopeCases';
import {createLargestSyncCase, syncCaseArbitrary} from './syncCases';

const DEFAULT_SEED = 1;
const seed = Number(process.argv[2] ?? DEFAULT_SEED);

function sampleCases(
  arbitrary: fc.Arbitrary<ConformanceCase>,
  caseCount: number,
): ConformanceCase[] {
  return fc.sample(arbitrary, {seed, numRuns: caseCount, unbiased: true});
}

const casesByName = {
  clock: sampleCases(clockCaseArbitrary, 1000),
  rollovers: sampleCases(rolloverCaseArbitrary, 500),
  commands: sampleCases(commandCaseArbitrary, 1500),
  edits: sampleCases(editCaseArbitrary, 2500),
  sync: [...sampleCases(syncCaseArbitrary, 300), createLargestSyncCase()],
  envelopes: createEnvelopeCases(),
};

clearCaseFiles();
for (const [name, cases] of Object.entries(casesByName)) {
  writeCaseFile(name, cases);
  console.log(`${name}: ${cases.length} cases`);
}
