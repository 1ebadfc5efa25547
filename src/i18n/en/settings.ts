export const settings = {
  title: 'Settings',
  sound: 'Sound',
  audioCues: 'Audio cues',
  audioCuesHint: 'Follows the silent switch',
  cueType: 'Cue type',
  rollover: 'Beep at rollover',
  countdown5: '5-second countdown',

  watch: 'Watch',
  appleWatch: 'Apple Watch',
  chooseLanes: 'Choose two lanes',
  replaceHint: 'Your next pick replaces %{name}',
  noLanesHint: 'Add a lane and it appears on the watch.',
  synced: 'SYNCED',
  notSynced: 'NOT SYNCED',
  notSyncedHint: 'Open Deckhand on the watch, near this phone, to sync.',
  unsupported:
    'The watch app pairs with an iPhone, so it is not available on this device.',
  unpaired: 'No Apple Watch is paired with this iPhone.',
  appNotInstalled:
    'Install Deckhand on your watch from the Watch app on this iPhone.',

  screen: 'Screen',
  keepAwake: 'Keep screen awake',
  keepAwakeHint: 'The scoreboard always stays awake',
  privacy: 'Deckhand collects no data and works offline.',
};
