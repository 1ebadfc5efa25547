import {type ReactElement, useEffect, useState} from 'react';

import type {Peripherals} from '../app';
import {WatchLane} from './WatchLane';
import {WatchLaneControl} from './WatchLaneControl';

const REFRESH_INTERVAL_MS = 100;
const HAPTIC_VISIBLE_MS = 900;

export function WatchStandIn({
  peripherals: {watch, loopback},
}: {
  peripherals: Peripherals;
}): ReactElement {
  const [nowMs, setNowMs] = useState(watch.phoneNowMs);
  const [openLaneId, setOpenLaneId] = useState<string | null>(null);

  useEffect(() => {
    const interval = setInterval(
      () => setNowMs(watch.phoneNowMs),
      REFRESH_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [watch]);

  const lanes = watch.visibleLanes;
  const openLane = lanes.find(lane => lane.id === openLaneId);
  const hapticLanes = lanes.filter(lane =>
    watch.haptics.played.some(
      ({laneId, atMs}) =>
        laneId === lane.id && nowMs - atMs < HAPTIC_VISIBLE_MS,
    ),
  );

  return (
    <section aria-label="Watch stand-in">
      <header>
        <h2>Watch stand-in</h2>
        <label>
          <input
            type="checkbox"
            role="switch"
            onChange={event => loopback.setReachable(!event.target.checked)}
          />{' '}
          Out of range
        </label>
      </header>
      <div className="watch-row">
        <div className={hapticLanes.length > 0 ? 'watch haptic' : 'watch'}>
          <div className="watch-status">
            {openLane && (
              <button onClick={() => setOpenLaneId(null)}>‹ Lanes</button>
            )}
            {!watch.isSynced && <span className="not-synced">Not synced</span>}
          </div>
          {lanes.length === 0 && <p>Add a lane on the phone.</p>}
          {openLane ? (
            <WatchLaneControl
              lane={openLane}
              nowMs={nowMs}
              onCommand={command => watch.runCommand(openLane.id, command)}
            />
          ) : (
            lanes.map(lane => (
              <WatchLane
                key={lane.id}
                lane={lane}
                nowMs={nowMs}
                onClick={() => setOpenLaneId(lane.id)}
              />
            ))
          )}
        </div>
        <div className="watch-notes">
          <p>
            Not the watch app: it runs the same rules on a loopback link. Click
            a lane for its controls.
          </p>
          <p>Haptics: {watch.haptics.played.length}</p>
          {hapticLanes.map(lane => (
            <strong key={lane.id}>Tap: {lane.name}</strong>
          ))}
        </div>
      </div>
    </section>
  );
}
