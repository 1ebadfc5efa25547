import {playLane} from 'domain/commands';

import {buildLane} from '../../test/builders';
import {describeAlignment} from './describeAlignment';

function startLane(name: string, startMs: number) {
  return playLane(buildLane({name}), startMs);
}

test.each([
  ['Moved Sprint +3 s', [startLane('Sprint', 7000)]],
  [
    'Moved Sprint and Masters −2.4 s',
    [startLane('Sprint', 2400), startLane('Masters', 2400)],
  ],
  ['Already on the :10', [startLane('Sprint', 10_000)]],
  [
    'Moved Sprint +1 s. Sprint is not on the :10 yet. Tap again in a few seconds.',
    [startLane('Sprint', 27_000)],
  ],
  ['No lane is running on an interval', [buildLane()]],
])('Sync to :10 at 28 s reports "%s"', (message, lanes) => {
  expect(describeAlignment(lanes, 28_000)).toBe(message);
});

test('a placeholder in a lane name stays text', () => {
  expect(describeAlignment([startLane('%{seconds} $&', 7000)], 28_000)).toBe(
    'Moved %{seconds} $& +3 s',
  );
});
