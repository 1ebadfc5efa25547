export const scoreboard = {
  title: 'Scoreboard',
  emptyTitle: 'No lanes to show',
  emptyMessage: 'Add a lane and its clock appears here.',
  startsIn: 'STARTS IN',
  getReady: 'GET READY',
  go: 'GO',
};
