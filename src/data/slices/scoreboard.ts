import {createSlice} from '@reduxjs/toolkit';

interface ScoreboardState {
  /** Stays `external` while the display is unplugged, so that reconnecting restores it. */
  location: 'closed' | 'device' | 'external';
  isDisplayConnected: boolean;
}

const initialState: ScoreboardState = {
  location: 'closed',
  isDisplayConnected: false,
};

export const scoreboardSlice = createSlice({
  name: 'scoreboard',
  initialState,
  reducers: {
    scoreboardOpened(state) {
      state.location = state.isDisplayConnected ? 'external' : 'device';
    },
    deviceScoreboardClosed(state) {
      if (state.location === 'device') {
        state.location = 'closed';
      }
    },
    externalScoreboardClosed(state) {
      state.location = 'closed';
    },
    displayConnected(state) {
      state.isDisplayConnected = true;
      if (state.location === 'device') {
        state.location = 'external';
      }
    },
    displayDisconnected(state) {
      state.isDisplayConnected = false;
    },
  },
});

export const {
  deviceScoreboardClosed,
  displayConnected,
  displayDisconnected,
  externalScoreboardClosed,
  scoreboardOpened,
} = scoreboardSlice.actions;
