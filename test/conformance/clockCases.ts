import fc from 'fast-check';

import {formatClock} from 'domain/clockText';
import {getLaneClock, getLanePhase, type StepClock} from 'domain/laneClock';
import {findNextRollover} from 'domain/rollover';
import {getLongestDisplaySec} from 'domain/swimSet';

import {
  commandNameArbitrary,
  laneScenarioArbitrary,
  WATCH_COMMANDS,
} from './laneScenarios';

function summarizeStepClock(clock: StepClock) {
  const {step} = clock;
  return {
    stepIndex: clock.stepIndex,
    position: [step.blockIdx, step.round, step.setIdx, step.rep],
    durationSec: step.durationSec,
    startOffsetSec: step.startOffsetSec,
    stepElapsedMs: clock.stepElapsedMs,
    displaySec: clock.displaySec,
    displayText: formatClock(clock.displaySec),
    longestDisplaySec: getLongestDisplaySec(step.set),
    startsInSec: clock.startsInSec,
  };
}

export const clockCaseArbitrary = laneScenarioArbitrary.map(input => {
  const clock = getLaneClock(input.lane, input.nowMs);
  const details =
    clock.status === 'complete'
      ? {endedAtMs: clock.endedAtMs}
      : {stepClock: summarizeStepClock(clock)};
  return {input, expected: {phase: getLanePhase(clock), ...details}};
});

export const rolloverCaseArbitrary = laneScenarioArbitrary.map(input => {
  const rollover = findNextRollover(input.lane, input.nowMs);
  const expected = {atMs: rollover?.atMs, stepIndex: rollover?.step?.index};
  return {input, expected};
});

export const commandCaseArbitrary = fc
  .tuple(laneScenarioArbitrary, commandNameArbitrary)
  .map(([{lane, nowMs}, command]) => ({
    input: {lane, nowMs, command},
    expected: WATCH_COMMANDS[command](lane, nowMs),
  }));
