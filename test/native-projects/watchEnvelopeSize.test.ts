import {createHash} from 'node:crypto';
import {deflateRawSync} from 'node:zlib';
import {v4 as createUuid} from 'uuid';

import {
  type Bounds,
  INTERVAL_SEC_BOUNDS,
  LADDER_STEP_SEC_BOUNDS,
  MAX_BLOCKS,
  MAX_LABEL_LENGTH,
  MAX_LANE_NAME_LENGTH,
  MAX_LANES,
  MAX_NOTE_LENGTH,
  MAX_SETS_PER_PRACTICE,
  REPS_BOUNDS,
  ROUNDS_BOUNDS,
} from 'domain/limits';
import {
  createPhoneEnvelope,
  INITIAL_PHONE_SESSION,
} from 'domain/sync/phoneSession';

import {buildLane, buildSet} from '../builders';

// WatchConnectivity's limits, as developers have measured them. Apple documents neither.
const MAX_MESSAGE_BYTES = 65_536;
const MAX_CONTEXT_BYTES = 262_144;
/** The only level of `NSData.compressed(using: .zlib)`. */
const COMPRESSION_LEVEL = 5;
const SETS_PER_BLOCK = MAX_SETS_PER_PRACTICE / MAX_BLOCKS;

const CODE_POINT_BOUNDS = {
  ascii: {min: 0x20, max: 0x7e},
  cjk: {min: 0x4e00, max: 0x9fff},
  emoji: {min: 0x1f300, max: 0x1faff},
};

/** Seeded random values, which compress less than any real practice does. */
function createRandomSource(codePointBounds: Bounds) {
  let counter = 0;
  const nextBytes = () =>
    createHash('sha256').update(String(counter++)).digest();
  const nextInteger = ({min, max}: Bounds) =>
    min + (nextBytes().readUInt32BE() % (max - min + 1));
  return {
    nextInteger,
    nextId: () => createUuid({random: nextBytes()}),
    nextText: (length: number) =>
      String.fromCodePoint(
        ...Array.from({length}, () => nextInteger(codePointBounds)),
      ),
  };
}

/** The compressed size of five lanes whose names, labels and notes have the maximum length. */
function measureEnvelopeBytes(
  setsPerLane: number,
  codePointBounds: Bounds,
): number {
  const {nextId, nextInteger, nextText} = createRandomSource(codePointBounds);
  const createSet = () =>
    buildSet({
      id: nextId(),
      reps: nextInteger(REPS_BOUNDS),
      label: nextText(MAX_LABEL_LENGTH),
      note: nextText(MAX_NOTE_LENGTH),
      intervalSec: nextInteger(INTERVAL_SEC_BOUNDS),
      ladderStepSec: nextInteger(LADDER_STEP_SEC_BOUNDS),
    });
  const createBlock = () => ({
    id: nextId(),
    rounds: nextInteger(ROUNDS_BOUNDS),
    sets: Array.from({length: SETS_PER_BLOCK}, createSet),
  });
  const lanes = Array.from({length: MAX_LANES}, (_, position) =>
    buildLane({
      id: nextId(),
      name: nextText(MAX_LANE_NAME_LENGTH),
      position,
      blocks: Array.from({length: setsPerLane / SETS_PER_BLOCK}, createBlock),
    }),
  );
  const envelope = createPhoneEnvelope(
    INITIAL_PHONE_SESSION,
    {lanes, watchLaneIds: [lanes[0].id, lanes[1].id]},
    0,
    null,
  );
  return deflateRawSync(JSON.stringify(envelope), {level: COMPRESSION_LEVEL})
    .length;
}

describe.each(Object.entries(CODE_POINT_BOUNDS))(
  'five lanes of random %s text',
  (_, codePointBounds) => {
    test('fit the application context at the size limits', () => {
      expect(
        measureEnvelopeBytes(MAX_SETS_PER_PRACTICE, codePointBounds),
      ).toBeLessThan(MAX_CONTEXT_BYTES);
    });

    test('fit a message with 48 sets per lane', () => {
      expect(measureEnvelopeBytes(48, codePointBounds)).toBeLessThan(
        MAX_MESSAGE_BYTES,
      );
    });
  },
);
