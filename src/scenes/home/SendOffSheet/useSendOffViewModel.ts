import {useState} from 'react';

import {useConfirmation} from 'components/Dialog/ConfirmationHost';
import {selectLanes} from 'data/selectors';
import {
  dispatchWithUndo,
  issueCommand,
  scheduleStart,
} from 'data/thunks/laneThunks';
import {getLaneClock} from 'domain/laneClock';
import {
  findStepAwaitingStart,
  getStartTimeMs,
  START_MARKS,
  type StartMark,
} from 'domain/scheduledStart';
import type {Lane} from 'domain/types';
import {useTimeOfDayMs} from 'hooks/useClock';
import {useAppDispatch, useAppSelector} from 'hooks/useStore';
import {translate} from 'i18n/translate';

interface StartOption {
  mark: StartMark;
  startAtMs: number;
  startsInSec: number;
}

interface SendOffViewModel {
  waitingLanes: Lane[];
  selectedLanes: Lane[];
  startOptions: StartOption[];
  canPauseAll: boolean;
  canResetAll: boolean;
  toggleLane(laneId: string): void;
  startLanes(mark: StartMark | 'now'): void;
  pauseAll(): void;
  confirmResetAll(): void;
}

function getStartOption(mark: StartMark, nowMs: number): StartOption {
  // Any tap comes after nowMs, when a mark exactly 5 s away is already too close.
  const startAtMs = getStartTimeMs(mark, nowMs + 1);
  return {mark, startAtMs, startsInSec: Math.ceil((startAtMs - nowMs) / 1000)};
}

export function useSendOffViewModel(closeSheet: () => void): SendOffViewModel {
  const dispatch = useAppDispatch();
  const showConfirmation = useConfirmation();
  const lanes = useAppSelector(selectLanes);
  const nowMs = useTimeOfDayMs();
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const waitingLanes = lanes.filter(lane => findStepAwaitingStart(lane, nowMs));
  const selectedLanes = waitingLanes.filter(
    lane => !excludedIds.includes(lane.id),
  );

  function resetAll(): void {
    dispatch(
      dispatchWithUndo(
        issueCommand('reset', lanes),
        translate('notices.resetAll'),
      ),
    );
  }

  return {
    waitingLanes,
    selectedLanes,
    startOptions: START_MARKS.map(mark => getStartOption(mark, nowMs)),
    canPauseAll: lanes.some(
      lane => getLaneClock(lane, nowMs).status === 'running',
    ),
    canResetAll: lanes.some(lane => lane.run.status !== 'idle'),
    toggleLane(laneId) {
      setExcludedIds(ids =>
        ids.includes(laneId)
          ? ids.filter(id => id !== laneId)
          : [...ids, laneId],
      );
    },
    startLanes(mark) {
      dispatch(scheduleStart(mark, selectedLanes));
      closeSheet();
    },
    pauseAll() {
      dispatch(
        dispatchWithUndo(
          issueCommand('pause', lanes),
          translate('notices.pausedAll'),
        ),
      );
      closeSheet();
    },
    confirmResetAll() {
      closeSheet();
      showConfirmation({
        title: translate('home.resetAllTitle'),
        message: translate('home.resetAllMessage'),
        actions: [{label: translate('home.resetAll'), onPress: resetAll}],
      });
    },
  };
}
