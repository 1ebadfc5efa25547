import {useState} from 'react';
import {v4 as createId} from 'uuid';

import {selectLanes} from 'data/selectors';
import {draftOpened} from 'data/slices/draft';
import {noticeShown} from 'data/slices/notice';
import {
  externalScoreboardClosed,
  scoreboardOpened,
} from 'data/slices/scoreboard';
import {alignLanes, issueCommand} from 'data/thunks/laneThunks';
import {createBlock} from 'domain/blockEdits';
import {MAX_LANES} from 'domain/limits';
import type {Lane} from 'domain/types';
import {useAppDispatch, useAppSelector} from 'hooks/useStore';
import {translate} from 'i18n/translate';
import {useAppNavigation} from 'scenes/routes';

export interface HomeViewModel {
  lanes: Lane[];
  canAddLane: boolean;
  isScoreboardExternal: boolean;
  isDisplayConnected: boolean;
  isSendOffOpen: boolean;
  addLane(): void;
  playAll(): void;
  alignAll(): void;
  openLane(laneId: string): void;
  openScoreboard(): void;
  exitScoreboard(): void;
  openSendOff(): void;
  closeSendOff(): void;
  openSavedPractices(): void;
  openSettings(): void;
  openTypeWorkout(): void;
}

export function useHomeViewModel(): HomeViewModel {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const lanes = useAppSelector(selectLanes);
  const {location, isDisplayConnected} = useAppSelector(
    state => state.scoreboard,
  );
  const [isSendOffOpen, setIsSendOffOpen] = useState(false);

  return {
    lanes,
    canAddLane: lanes.length < MAX_LANES,
    isScoreboardExternal: location === 'external',
    isDisplayConnected,
    isSendOffOpen,
    addLane() {
      dispatch(
        draftOpened({laneId: createId(), blocks: [createBlock(createId)]}),
      );
      navigation.navigate('PracticeEditor');
    },
    playAll() {
      const canPlay = lanes.some(
        ({run}) => run.status === 'idle' || run.status === 'paused',
      );
      dispatch(
        canPlay
          ? issueCommand('play', lanes)
          : noticeShown({message: translate('notices.nothingToPlay')}),
      );
    },
    alignAll: () => dispatch(alignLanes()),
    openLane: laneId => navigation.navigate('LaneControl', {laneId}),
    openScoreboard() {
      dispatch(scoreboardOpened());
      if (!isDisplayConnected) {
        navigation.navigate('Scoreboard');
      }
    },
    exitScoreboard: () => dispatch(externalScoreboardClosed()),
    openSendOff: () => setIsSendOffOpen(true),
    closeSendOff: () => setIsSendOffOpen(false),
    openSavedPractices: () => navigation.navigate('SavedPractices'),
    openSettings: () => navigation.navigate('Settings'),
    openTypeWorkout: () => navigation.navigate('TypeWorkout'),
  };
}
