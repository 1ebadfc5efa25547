import {formatClock} from 'domain/clockText';
import {getLanePhase, type LaneClock} from 'domain/laneClock';
import {getTimeLeft} from 'domain/progress';
import {findStep} from 'domain/timeline';
import type {Lane, Step} from 'domain/types';

import {
  describeDuration,
  describeLowerBound,
  describeMinutes,
  describeRepCount,
  describeSet,
} from './describePractice';
import {formatHourAndMinute, joinDetails} from './formats';
import {translate} from './translate';

export function describeRound({round, block}: Step): string {
  return translate('lane.roundPosition', {
    round: round + 1,
    rounds: block.rounds,
  });
}

export function describeRep({rep, set}: Step): string {
  return translate('lane.repPosition', {rep: rep + 1, reps: set.reps});
}

export function describeInterval(step: Step): string {
  return translate('lane.onInterval', {
    interval: formatClock(step.durationSec),
  });
}

function describeStepTiming(step: Step): string {
  switch (step.set.kind) {
    case 'timed':
      return `${describeRep(step)} ${describeInterval(step)}`;
    case 'rest':
      return translate('lane.restFor', {
        interval: formatClock(step.durationSec),
      });
    case 'untimed':
      return translate('lane.onYourCall');
  }
}

/** Such as "Block 1 · Rd 2/4 · Rep 1/2 on 1:30", "Starts in 0:12" or "24 reps · 18:00". */
export function describePosition(lane: Lane, clock: LaneClock): string {
  if (clock.status === 'complete') {
    return joinDetails(
      describeRepCount(lane.blocks),
      describeDuration(lane.blocks),
    );
  }
  if (clock.startsInSec !== null) {
    return translate('lane.startsIn', {time: formatClock(clock.startsInSec)});
  }
  const {step} = clock;
  return joinDetails(
    translate('lane.block', {number: step.blockIdx + 1}),
    describeRound(step),
    describeStepTiming(step),
  );
}

/** What follows `step`, such as "Next: 4 × 100 free". */
export function describeNextSet(lane: Lane, step: Step): string {
  const nextStep = findStep(lane.blocks, step.index + 1);
  return nextStep
    ? translate('lane.next', {set: describeSet(nextStep.set)})
    : translate('laneControl.endOfPractice');
}

/** The current set or, during a rest, the next one. */
export function describeActivity(lane: Lane, clock: LaneClock): string {
  if (clock.status === 'complete') {
    return translate('lane.finished');
  }
  return clock.step.set.kind === 'rest'
    ? describeNextSet(lane, clock.step)
    : describeSet(clock.step.set);
}

/** Such as "Ends 6:23" or "Ended 6:09", or null while the lane waits for a command. */
export function describeFinishTime(
  lane: Lane,
  clock: LaneClock,
): string | null {
  if (clock.status === 'complete') {
    return translate('lane.ended', {
      time: formatHourAndMinute(clock.endedAtMs),
    });
  }
  const {endsAtMs, hasUntimedStepsAhead} = getTimeLeft(lane, clock);
  if (endsAtMs === null) {
    return null;
  }
  return translate(hasUntimedStepsAhead ? 'lane.endsOrLater' : 'lane.ends', {
    time: formatHourAndMinute(endsAtMs),
  });
}

/** Such as "28 min" or "at least 30 min left", or null when no timed step remains. */
export function describeMinutesLeft(
  lane: Lane,
  clock: LaneClock,
): string | null {
  if (clock.status === 'complete') {
    return null;
  }
  const {remainingSec, hasUntimedStepsAhead} = getTimeLeft(lane, clock);
  if (remainingSec === 0) {
    return null;
  }
  const time = describeLowerBound(
    describeMinutes(remainingSec),
    hasUntimedStepsAhead || clock.step.set.kind === 'untimed',
  );
  return clock.status === 'idle' ? time : translate('lane.timeLeft', {time});
}

/** One sentence for a screen reader. It omits the clock, so it changes only with the step. */
export function describeLaneForSpeech(lane: Lane, clock: LaneClock): string {
  if (clock.status === 'complete') {
    return translate('lane.spokenComplete', {name: lane.name});
  }
  const {step} = clock;
  const rep = {
    rep: step.rep + 1,
    reps: step.set.reps,
    interval: formatClock(step.durationSec),
  };
  return translate('lane.spokenStep', {
    name: lane.name,
    state: translate(`lane.${getLanePhase(clock)}`).toLowerCase(),
    set: describeActivity(lane, clock),
    block: step.blockIdx + 1,
    round: step.round + 1,
    rounds: step.block.rounds,
    detail:
      step.set.kind === 'timed'
        ? translate('lane.spokenRep', rep)
        : describeStepTiming(step),
  });
}
