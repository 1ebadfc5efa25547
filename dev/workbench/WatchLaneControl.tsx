import {type ReactElement, useState} from 'react';

import {formatClock} from 'domain/clockText';
import {
  finishUntimedStep,
  type LaneCommand,
  moveToNextStep,
  moveToPreviousStep,
  pauseLane,
  playLane,
  resetLane,
} from 'domain/commands';
import {getLaneClock, getLanePhase} from 'domain/laneClock';
import {changeInterval, INTERVAL_INCREMENT_SEC} from 'domain/swimSet';
import type {Lane, SwimSet} from 'domain/types';
import {describeSet} from 'i18n/describePractice';

import {createIntervalEdit} from '../../test/fakes/FakeWatch';
import {WatchLane} from './WatchLane';

const COMMANDS = {
  Back: moveToPreviousStep,
  'Next Rep': moveToNextStep,
  Pause: pauseLane,
  Play: playLane,
};

interface Props {
  lane: Lane;
  nowMs: number;
  onCommand(command: LaneCommand): void;
}

export function WatchLaneControl({
  lane,
  nowMs,
  onCommand,
}: Props): ReactElement {
  const [draftSet, setDraftSet] = useState<SwimSet | null>(null);
  const clock = getLaneClock(lane, nowMs);

  if (draftSet) {
    return (
      <>
        <div
          className="crown-field"
          onWheel={event =>
            setDraftSet(
              changeInterval(
                draftSet,
                draftSet.intervalSec -
                  Math.sign(event.deltaY) * INTERVAL_INCREMENT_SEC,
              ),
            )
          }>
          <span>{describeSet(draftSet)}</span>
          <time>{formatClock(draftSet.intervalSec)}</time>
          <span>Mouse wheel is the crown</span>
        </div>
        <button
          onClick={() => {
            onCommand(createIntervalEdit(draftSet.id, draftSet.intervalSec));
            setDraftSet(null);
          }}>
          Done
        </button>
      </>
    );
  }
  return (
    <>
      <WatchLane lane={lane} nowMs={nowMs} />
      <div className="watch-controls">
        {Object.entries(COMMANDS).map(([label, command]) => (
          <button
            key={label}
            className={label.toLowerCase()}
            disabled={command(lane, nowMs) === lane}
            onClick={() => onCommand(command)}>
            {label}
          </button>
        ))}
        {getLanePhase(clock) === 'untimed' && (
          <button onClick={() => onCommand(finishUntimedStep)}>Next Set</button>
        )}
        {clock.status === 'complete' ? (
          <button onClick={() => onCommand(resetLane)}>Reset</button>
        ) : (
          clock.step.set.kind !== 'untimed' && (
            <button onClick={() => setDraftSet(clock.step.set)}>
              Edit Interval
            </button>
          )
        )}
      </div>
    </>
  );
}
