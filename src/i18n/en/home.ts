export const home = {
  emptyTitle: 'No lanes yet',
  emptyMessage:
    'Program a lane once and tap Play. Up to five lanes run side by side.',
  addLane: 'Add Lane',
  playAll: 'Play All',
  align: 'Sync to :10',
  displayShowing: 'Scoreboard is on the external display',
  displayUnplugged: 'External display is unplugged',

  sendOff: 'Send off',
  waiting: {
    zero: 'No lane needs a send-off',
    one: '%{names} is waiting',
    other: '%{names} are waiting',
  },
  top: 'On the top',
  bottom: 'On the bottom',
  nextTen: 'On the next :10',
  now: 'Now',
  nowHint: 'No countdown',
  startsIn: 'in %{time}',
  pauseAll: 'Pause All',
  resetAll: 'Reset All',
  resetAllTitle: 'Reset all lanes?',
  resetAllMessage:
    'Every lane stops and goes back to the start of its practice.',
};
