import {pauseLane, playLane} from 'domain/commands';
import {getLaneClock} from 'domain/laneClock';
import type {Lane} from 'domain/types';

import {buildLane} from '../../../test/builders';
import {getBoardLanes, getTileContent} from './tileContent';

const runningLane = playLane(
  buildLane({
    rounds: 2,
    sets: [
      {reps: 2, intervalSec: 30, label: '25 fly'},
      {kind: 'rest', intervalSec: 20},
    ],
  }),
  0,
);

function getContentAt(lane: Lane, nowMs: number) {
  return getTileContent(lane, getLaneClock(lane, nowMs), false);
}

test.each([
  ['6 s before a send-off', 'none', 24_999],
  ['5 s before a send-off', 'warning', 25_000],
  ['the first second of a rep', 'sendOff', 30_999],
  ['the second after it', 'none', 31_000],
  ['just before a rest', 'none', 58_000],
  ['the first second of a rest', 'none', 60_000],
  ['the end of a rest', 'warning', 78_000],
])('the signal for %s is %s', (_moment, signal, nowMs) => {
  expect(getContentAt(runningLane, nowMs).signal).toBe(signal);
});

test('a tile names its set, rep, round and state', () => {
  expect(getContentAt(pauseLane(runningLane, 120_000), 130_000)).toMatchObject({
    activity: '25 fly on 0:30',
    rep: '2/2',
    status: 'Rd 2/2 · PAUSED',
  });
});

test('a resting tile reads REST and names the next set', () => {
  expect(getContentAt(runningLane, 65_000)).toMatchObject({
    activity: 'Next: 2 × 25 fly',
    status: 'Rd 1/2 · REST',
  });
});

test('idle lanes are left off while another lane is active', () => {
  expect(getBoardLanes([buildLane(), runningLane])).toEqual([runningLane]);
});

test('every lane shows when none is active', () => {
  expect(getBoardLanes([buildLane(), buildLane()])).toHaveLength(2);
});
