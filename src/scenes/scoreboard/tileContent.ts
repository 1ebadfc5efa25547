import {COUNTDOWN_SEC} from 'domain/cues';
import {
  getLanePhase,
  getSecondsToRollover,
  type LaneClock,
} from 'domain/laneClock';
import {getUpcomingRollover, isSendOff} from 'domain/rollover';
import type {Lane} from 'domain/types';
import {
  describeActivity,
  describeInterval,
  describeRound,
} from 'i18n/describeLane';
import {joinDetails} from 'i18n/formats';
import {translate} from 'i18n/translate';

/** `warning` is the last 5 s before a send-off, and `sendOff` the first second after it. */
type Signal = 'none' | 'warning' | 'sendOff';

export interface TileContent {
  signal: Signal;
  /** The state, unless plainly running, and the round when there are several. */
  status: string;
  activity: string;
  rep?: string;
  note?: string;
}

/** The active lanes or, when none is active, all of them. */
export function getBoardLanes(lanes: Lane[]): Lane[] {
  const activeLanes = lanes.filter(lane => lane.run.status !== 'idle');
  return activeLanes.length > 0 ? activeLanes : lanes;
}

function getSignal(
  lane: Lane,
  clock: LaneClock,
  isStepUnderway: boolean,
): Signal {
  if (clock.status !== 'running') {
    return 'none';
  }
  if (
    clock.startsInSec === null &&
    clock.stepElapsedMs < 1000 &&
    !isStepUnderway &&
    isSendOff(clock.step)
  ) {
    return 'sendOff';
  }
  const rollover = getUpcomingRollover(lane, clock);
  return rollover &&
    isSendOff(rollover.step) &&
    getSecondsToRollover(clock) <= COUNTDOWN_SEC
    ? 'warning'
    : 'none';
}

function describeState(clock: LaneClock, signal: Signal): string | null {
  const phase = getLanePhase(clock);
  if (phase === 'scheduled') {
    return translate('scoreboard.startsIn');
  }
  if (signal !== 'none') {
    return translate(
      signal === 'warning' ? 'scoreboard.getReady' : 'scoreboard.go',
    );
  }
  return phase === 'timed' || phase === 'untimed'
    ? null
    : translate(`lane.${phase}`);
}

export function getTileContent(
  lane: Lane,
  clock: LaneClock,
  isStepUnderway: boolean,
): TileContent {
  if (clock.status === 'complete') {
    return {
      signal: 'none',
      status: '',
      activity: describeActivity(lane, clock),
    };
  }
  const {step} = clock;
  const {set} = step;
  const signal = getSignal(lane, clock, isStepUnderway);
  const isTimed = set.kind === 'timed';
  return {
    signal,
    status: joinDetails(
      step.block.rounds > 1 ? describeRound(step) : null,
      describeState(clock, signal),
    ),
    activity: isTimed
      ? `${set.label ?? ''} ${describeInterval(step)}`.trim()
      : describeActivity(lane, clock),
    rep: isTimed ? `${step.rep + 1}/${set.reps}` : undefined,
    note: set.note,
  };
}
