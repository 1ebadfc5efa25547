import {pauseLane, playLane} from 'domain/commands';
import {parseEnvelope} from 'domain/sync/envelope';

import {buildLane} from '../builders';
import type {ConformanceCase} from './caseFiles';
import {buildLargestBlocks} from './idleLanes';
import {START_MS} from './laneScenarios';
import {buildPhoneEnvelope} from './syncCases';

/** Values of every JSON type, on and beside every bound. `undefined` removes the key. */
const REPLACEMENTS: unknown[] = [
  ...[undefined, null, true, [], {}, [''], ['a', 'b', 'c'], 1.5],
  ...[-61, -60, -1, 0, 1, 2, 4, 5, 60, 61, 90, 91, 99, 100, 3599, 3600],
  ...[Number.MAX_SAFE_INTEGER, 2 ** 53, -(2 ** 53)],
  ...['', '5', 'watch', 'rest', 'down', 'idle', 'running', 'paused'],
  ...[12, 13, 20, 21, 60, 61].map(length => '🏊'.repeat(length)),
  // One grapheme cluster of 61 code points.
  'e' + '\u0301'.repeat(60),
];

/** Every value that differs from `value` at exactly one path. */
function listMutations(value: unknown): unknown[] {
  if (Array.isArray(value)) {
    const itemMutations = value.flatMap((item, index) =>
      listMutations(item).map(mutation => [
        ...value.slice(0, index),
        mutation,
        ...value.slice(index + 1),
      ]),
    );
    const withDuplicateItem = [value[0], value[0]];
    return [...REPLACEMENTS, withDuplicateItem, ...itemMutations];
  }
  if (typeof value === 'object' && value !== null) {
    const fieldMutations = Object.entries(value).flatMap(([key, field]) =>
      listMutations(field).map(mutation => ({...value, [key]: mutation})),
    );
    return [...REPLACEMENTS, {...value, unknownKey: 1}, ...fieldMutations];
  }
  return REPLACEMENTS;
}

/** Envelopes on and just over each limit on the number of lanes, blocks and sets. */
function listSizeLimitEnvelopes(): unknown[] {
  const blockShapes = [
    [1, 20],
    [1, 21],
    [50, 4],
    [51, 1],
    [29, 7],
  ];
  return [
    ...blockShapes.map(([blockCount, setsPerBlock]) => [
      buildLane({blocks: buildLargestBlocks(blockCount, setsPerBlock)}),
    ]),
    ...[5, 6].map(length => Array.from({length}, () => buildLane())),
  ].map(buildPhoneEnvelope);
}

/** Both sides must accept the same payloads, with the same defaults applied. */
export function createEnvelopeCases(): ConformanceCase[] {
  const lane = buildLane({sets: [{label: '100 free', note: 'descend 1-4'}]});
  const pausedLane = pauseLane(playLane(lane, START_MS), START_MS + 100_000);
  const payloads = [
    ...listMutations(buildPhoneEnvelope([pausedLane])),
    ...listSizeLimitEnvelopes(),
  ];
  return payloads.map(payload => {
    const json = JSON.stringify(payload ?? null);
    return {input: json, expected: parseEnvelope(JSON.parse(json), 'phone')};
  });
}
