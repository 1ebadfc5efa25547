import {playLane} from 'domain/commands';
import {scheduleLaneStart} from 'domain/scheduledStart';
import type {CueType, Lane, SwimSet} from 'domain/types';

import {buildLane} from '../../../test/builders';
import {createStorage, launchStore} from '../../../test/launchStore';
import {issueCommand} from '../thunks/laneThunks';
import {flushScheduledCallbacks} from '../timers';
import {startAudioCues} from './audioCues';

let stopCues: () => void;
afterEach(() => stopCues());

function startLane(sets: Partial<SwimSet>[], startMs = 0) {
  return playLane(buildLane({sets}), startMs);
}

/** `cues` collects each sound as "seconds kind". */
async function recordCues(lanes: Lane[], cueType: CueType = 'rollover') {
  jest.setSystemTime(0);
  const {store} = await launchStore(
    createStorage({lanes, settings: {audioEnabled: true, cueType}}),
  );
  const cues: string[] = [];
  stopCues = startAudioCues(store, {
    play: kind => cues.push(`${Date.now() / 1000} ${kind}`),
  });
  return {store, cues};
}

test('each rollover is a send-off', async () => {
  const {cues} = await recordCues([startLane([{reps: 3, intervalSec: 20}])]);

  jest.advanceTimersByTime(50_000);

  expect(cues).toEqual(['20 sendOff', '40 sendOff']);
});

test('completion has its own cue', async () => {
  const {cues} = await recordCues([startLane([{reps: 1, intervalSec: 20}])]);

  jest.advanceTimersByTime(50_000);

  expect(cues).toEqual(['20 complete']);
});

test('lanes that roll over together make one sound', async () => {
  const {cues} = await recordCues([
    startLane([{intervalSec: 20}]),
    startLane([{intervalSec: 20}]),
  ]);

  jest.advanceTimersByTime(30_000);

  expect(cues).toEqual(['20 sendOff']);
});

test('lanes half a second apart each make a sound', async () => {
  const {cues} = await recordCues([
    startLane([{intervalSec: 20}]),
    startLane([{intervalSec: 20}], -500),
  ]);

  jest.advanceTimersByTime(30_000);

  expect(cues).toEqual(['19.5 sendOff', '20 sendOff']);
});

test('commands make no sound', async () => {
  const lanes = [buildLane()];
  const {store, cues} = await recordCues(lanes);

  for (const command of [
    'play',
    'pause',
    'nextStep',
    'play',
    'align',
    'reset',
  ] as const) {
    store.dispatch(issueCommand(command, lanes));
    jest.advanceTimersByTime(2000);
  }

  expect(cues).toEqual([]);
});

test('a cue more than 1 s late is dropped', async () => {
  const {cues} = await recordCues([startLane([{intervalSec: 20}])]);

  jest.setSystemTime(21_001);
  flushScheduledCallbacks();
  jest.advanceTimersByTime(20_000);

  expect(cues).toEqual(['40 sendOff']);
});

test('countdown5 is five tones, then the send-off', async () => {
  const {cues} = await recordCues(
    [startLane([{intervalSec: 20}])],
    'countdown5',
  );

  jest.advanceTimersByTime(25_000);

  expect(cues).toEqual([
    '15 countdown',
    '16 countdown',
    '17 countdown',
    '18 countdown',
    '19 countdown',
    '20 sendOff',
  ]);
});

test('a 5-second step gets only the send-off tone', async () => {
  const {cues} = await recordCues(
    [startLane([{reps: 4, intervalSec: 5}])],
    'countdown5',
  );

  jest.advanceTimersByTime(12_000);

  expect(cues).toEqual(['5 sendOff', '10 sendOff']);
});

test('Pause with 3 s left stops the countdown', async () => {
  const lanes = [startLane([{intervalSec: 20}])];
  const {store, cues} = await recordCues(lanes, 'countdown5');
  jest.advanceTimersByTime(17_000);

  store.dispatch(issueCommand('pause', lanes));
  jest.advanceTimersByTime(10_000);

  expect(cues).toEqual(['15 countdown', '16 countdown', '17 countdown']);
});

test('the only cue of a rest is the send-off at its end', async () => {
  const {cues} = await recordCues([
    startLane([
      {reps: 1, intervalSec: 20},
      {kind: 'rest', intervalSec: 30},
      {},
    ]),
  ]);

  jest.advanceTimersByTime(60_000);

  expect(cues).toEqual(['50 sendOff']);
});

test('a scheduled start cues like a rollover', async () => {
  const {cues} = await recordCues([scheduleLaneStart(buildLane(), 0, 30_000)]);

  jest.advanceTimersByTime(40_000);

  expect(cues).toEqual(['30 sendOff']);
});
