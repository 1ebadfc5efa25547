import {buildBlock, buildLane} from '../../test/builders';
import {finishUntimedStep, pauseLane, playLane} from './commands';
import {getLaneClock} from './laneClock';
import {findStepJump, saveBlocks} from './saveBlocks';
import {scheduleLaneStart} from './scheduledStart';
import type {SwimSet} from './types';

const MAIN = {id: 'main', reps: 10, intervalSec: 90};
const DRILL = {id: 'drill', reps: 2, intervalSec: 60};
const EASY = {id: 'easy', kind: 'untimed'} as const;
const REP_7_PLUS_20_SEC_MS = 560_000;

function buildBlocks(...sets: Partial<SwimSet>[]) {
  return [{...buildBlock(sets), id: 'block'}];
}

function startLane(...sets: Partial<SwimSet>[]) {
  return playLane(buildLane({blocks: buildBlocks(...sets)}), 0);
}

describe('a running lane', () => {
  const slowerBlocks = buildBlocks({...MAIN, intervalSec: 100});

  test('keeps its anchor, which can move the rep', () => {
    expect(
      saveBlocks(startLane(MAIN), slowerBlocks, REP_7_PLUS_20_SEC_MS).run,
    ).toMatchObject({anchorMs: 0, stepIndex: 5});
  });

  test('keeps its rep and that rep’s start time in keepStep mode', () => {
    const lane = saveBlocks(
      startLane(MAIN),
      slowerBlocks,
      REP_7_PLUS_20_SEC_MS,
      'keepStep',
    );

    expect(getLaneClock(lane, REP_7_PLUS_20_SEC_MS)).toMatchObject({
      stepIndex: 6,
      displaySec: 20,
    });
  });

  test('reports where a save would land', () => {
    expect(
      findStepJump(startLane(MAIN), slowerBlocks, REP_7_PLUS_20_SEC_MS),
    ).toMatchObject({
      currentStep: {rep: 6},
      landingClock: {stepIndex: 5},
      keptStep: {rep: 6},
    });
  });

  test('offers the next rep when the new interval of its own is already over', () => {
    expect(
      findStepJump(
        startLane(MAIN),
        buildBlocks({...MAIN, intervalSec: 75}),
        620_000,
      )?.keptStep?.rep,
    ).toBe(7);
  });

  test('reports a jump of its clock within the same rep', () => {
    expect(findStepJump(startLane(MAIN), slowerBlocks, 320_000)).toMatchObject({
      currentStep: {rep: 3},
      landingClock: {stepIndex: 3, displaySec: 20},
    });
  });

  test('reports no jump when only later sets change', () => {
    expect(
      findStepJump(
        startLane(MAIN),
        buildBlocks(MAIN, DRILL),
        REP_7_PLUS_20_SEC_MS,
      ),
    ).toBeNull();
  });

  test('completes when the elapsed time reaches the new total', () => {
    const lane = saveBlocks(
      startLane(MAIN),
      buildBlocks({...MAIN, intervalSec: 56}),
      REP_7_PLUS_20_SEC_MS,
    );

    expect(lane.run.status).toBe('complete');
  });

  test('completes when its step index is past the new step count', () => {
    const lane = saveBlocks(
      startLane(MAIN),
      buildBlocks({...MAIN, reps: 6, intervalSec: 300}),
      REP_7_PLUS_20_SEC_MS,
    );

    expect(lane.run.status).toBe('complete');
  });

  test('does not return to a finished untimed set', () => {
    const lane = finishUntimedStep(startLane(DRILL, EASY, MAIN), 400_000);

    const savedLane = saveBlocks(
      lane,
      buildBlocks({...DRILL, reps: 8}, EASY, MAIN),
      410_000,
    );

    expect(getLaneClock(savedLane, 410_000)).toMatchObject({
      step: {set: {id: 'main'}},
      startsInSec: null,
    });
  });

  test('keeps the count of its untimed set when an earlier set changes', () => {
    const lane = saveBlocks(
      startLane(DRILL, EASY),
      buildBlocks({...DRILL, reps: 8}, EASY),
      150_000,
    );

    expect(getLaneClock(lane, 150_000)).toMatchObject({
      step: {set: {id: 'easy'}},
      displaySec: 30,
    });
  });

  test('starts the next set from zero when its untimed set is deleted', () => {
    const lane = saveBlocks(startLane(EASY, MAIN), buildBlocks(MAIN), 400_000);

    expect(getLaneClock(lane, 400_000)).toMatchObject({
      stepIndex: 0,
      displaySec: 0,
    });
  });

  test('keeps a scheduled start time', () => {
    const lane = scheduleLaneStart(
      pauseLane(startLane(MAIN), 100_000),
      110_000,
      150_000,
    );

    expect(
      getLaneClock(saveBlocks(lane, slowerBlocks, 120_000), 120_000),
    ).toMatchObject({stepIndex: 1, startsInSec: 30});
  });
});

describe('a paused lane', () => {
  test('keeps its set, rep and time when a set is inserted before it', () => {
    const lane = saveBlocks(
      pauseLane(startLane(MAIN), 200_000),
      buildBlocks(DRILL, MAIN),
      300_000,
    );

    expect(getLaneClock(lane, 400_000)).toMatchObject({
      status: 'paused',
      step: {set: {id: 'main'}, rep: 2},
      displaySec: 20,
    });
  });

  test('keeps its rep when the interval becomes shorter than its paused time', () => {
    const lane = saveBlocks(
      pauseLane(startLane(MAIN), 260_000),
      buildBlocks({...MAIN, intervalSec: 30}),
      300_000,
    );

    expect(getLaneClock(lane, 400_000)).toMatchObject({
      status: 'paused',
      stepIndex: 2,
    });
  });

  test('reports a save that would complete it', () => {
    const lane = pauseLane(startLane(MAIN), REP_7_PLUS_20_SEC_MS);

    expect(
      findStepJump(lane, buildBlocks({...MAIN, reps: 6}), 600_000)?.landingClock
        .status,
    ).toBe('complete');
  });

  test('moves to the following set when its own is deleted', () => {
    const lane = saveBlocks(
      pauseLane(startLane(DRILL, MAIN), 70_000),
      buildBlocks(MAIN),
      80_000,
    );

    expect(getLaneClock(lane, 90_000)).toMatchObject({
      status: 'paused',
      step: {set: {id: 'main'}, rep: 0},
      displaySec: 0,
    });
  });
});

test('a complete lane stays complete when its practice grows', () => {
  const lane = saveBlocks(startLane(DRILL), buildBlocks(DRILL, MAIN), 130_000);

  expect(getLaneClock(lane, 130_000)).toEqual({
    status: 'complete',
    endedAtMs: 120_000,
  });
});
