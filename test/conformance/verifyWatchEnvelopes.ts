// Usage: npx tsx test/conformance/verifyWatchEnvelopes.ts
// Decodes the envelopes that the tests of ios/DeckhandCore encoded for the sync cases.
import assert from 'node:assert/strict';

import {parseEnvelope} from 'domain/sync/envelope';

import {readCaseFile} from './caseFiles';
import type {SyncCase} from './syncCases';

const syncCases = readCaseFile<SyncCase>('sync');
const payloads = readCaseFile<unknown>('watchEnvelopes');

assert.equal(payloads.length, syncCases.length);
syncCases.forEach(({expected: {watchEnvelope}}, index) => {
  // Compared before parsing too, because the schema's defaults hide a missing key.
  assert.deepEqual(payloads[index], watchEnvelope);
  assert.deepEqual(parseEnvelope(payloads[index], 'watch'), watchEnvelope);
});
console.log(`The phone decoded ${payloads.length} envelopes from the watch.`);
