export const notices = {
  laneLimit: 'Limit of %{limit} lanes',
  blocksLimit: 'Limit of %{limit} blocks',
  setsPerBlockLimit: 'Limit of %{limit} sets in a block',
  setsPerPracticeLimit: 'Limit of %{limit} sets in a practice',
  practiceLimit: 'Limit of %{limit} practices. Delete one to save another.',

  paused: 'Paused %{name}',
  pausedAll: 'Paused all lanes',
  startCanceled: 'Canceled the start for %{name}',
  reset: 'Reset %{name}',
  resetAll: 'Reset all lanes',
  nothingToPlay: 'No lane is ready or paused',
  duplicated: 'Added %{name}',
  deleted: 'Deleted %{name}',
  saved: 'Saved %{name}',
  loaded: {one: 'Loaded 1 lane', other: 'Loaded %{count} lanes'},

  moved: 'Moved %{shifts}',
  shift: '%{names} %{seconds} s',
  alreadyAligned: 'Already on the :10',
  nothingToAlign: 'No lane is running on an interval',
  offMark: {
    one: '%{names} is not on the :10 yet. Tap again in a few seconds.',
    other: '%{names} are not on the :10 yet. Tap again in a few seconds.',
  },

  displayConnected: 'Display connected',
  displayUnplugged: 'Display unplugged. Your lanes keep running.',
  readFailure:
    'Some saved data could not be read. Nothing was erased: reopen Deckhand to try again.',
  writeFailure:
    'Your latest changes are not saved yet. Check this device’s free space; Deckhand retries on your next change.',
};
