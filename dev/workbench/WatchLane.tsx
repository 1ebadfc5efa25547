import type {ReactElement} from 'react';

import {formatClock} from 'domain/clockText';
import {getLaneClock, getLanePhase} from 'domain/laneClock';
import type {Lane} from 'domain/types';
import {describeRep} from 'i18n/describeLane';
import {translate} from 'i18n/translate';
import {laneColors} from 'theme/tokens';

interface Props {
  lane: Lane;
  nowMs: number;
  onClick?(): void;
}

export function WatchLane({lane, nowMs, onClick}: Props): ReactElement {
  const clock = getLaneClock(lane, nowMs);
  const phase = getLanePhase(clock);
  const isComplete = clock.status === 'complete';
  return (
    <button
      className="watch-lane"
      style={{color: laneColors[lane.color]}}
      disabled={!onClick}
      onClick={onClick}>
      <span>{lane.name}</span>
      <span>
        {!isComplete && phase === 'timed'
          ? describeRep(clock.step)
          : translate(`lane.${phase}`)}
      </span>
      {isComplete ? (
        <b>{translate('lane.setComplete')}</b>
      ) : (
        <time>{formatClock(clock.startsInSec ?? clock.displaySec)}</time>
      )}
    </button>
  );
}
