import type {Block} from 'domain/types';

/** Lists every step literally, as an oracle for the timeline, which never does. */
export function expandSteps(blocks: Block[]) {
  const steps = [];
  let startOffsetSec = 0;
  for (const [blockIdx, block] of blocks.entries()) {
    for (let round = 0; round < block.rounds; round++) {
      for (const [setIdx, set] of block.sets.entries()) {
        for (let rep = 0; rep < (set.kind === 'timed' ? set.reps : 1); rep++) {
          const ladderSec = Math.min(
            Math.max(
              set.intervalSec + rep * set.ladderStepSec,
              set.minIntervalSec,
            ),
            3599,
          );
          const durationSec = set.kind === 'untimed' ? 0 : ladderSec;
          steps.push({
            index: steps.length,
            blockIdx,
            round,
            setIdx,
            rep,
            durationSec,
            startOffsetSec,
            block,
            set,
          });
          startOffsetSec += durationSec;
        }
      }
    }
  }
  return {steps, totalSec: startOffsetSec};
}
