import {StyleSheet} from 'react-native';

import {colors, radii, sizes, spacing} from 'theme/tokens';

export const styles = StyleSheet.create({
  columns: {flex: 1, flexDirection: 'row', gap: spacing.md},
  mainColumn: {flex: 1},
  mainContent: {flexGrow: 1, gap: 10},
  outline: {flexGrow: 1},
  sideColumn: {gap: 10, maxWidth: 400, width: '43%'},

  panel: {
    backgroundColor: colors.card,
    borderRadius: radii.xl,
    borderWidth: 1,
    flexGrow: 1,
    gap: 10,
    padding: spacing.lg,
  },
  shortPanel: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  tabletPanel: {gap: spacing.lg, padding: spacing.xl},
  statusRow: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'space-between',
  },
  clockKind: {
    alignItems: 'center',
    flexDirection: 'row',
    flexShrink: 1,
    gap: spacing.xs,
  },
  shortTitle: {fontSize: 18},
  tabletTitle: {fontSize: 36},
  titleWithNote: {justifyContent: 'center', minHeight: 73},
  shortTitleWithNote: {minHeight: 43},
  note: {fontSize: 15},
  clock: {
    flexGrow: 1,
    marginHorizontal: spacing.sm,
    marginVertical: spacing.xs,
    minHeight: 60,
  },
  sendOffRow: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    minHeight: sizes.touch + 2,
  },
  markButton: {
    borderRadius: radii.pill,
    flex: 1,
    maxWidth: 128,
    paddingHorizontal: 0,
  },
  pauseButton: {borderRadius: radii.pill},
  tabletRolloverText: {fontSize: 24},
  stats: {flexDirection: 'row', justifyContent: 'space-around'},
  stat: {alignItems: 'center'},

  upcomingRow: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    minHeight: sizes.control,
    paddingHorizontal: 14,
  },
  shortUpcomingRow: {minHeight: 32},
  wrappingUpcomingRow: {flexWrap: 'wrap', paddingVertical: spacing.sm},
  upcomingLabel: {minWidth: 40},
  upcomingText: {flexGrow: 1, flexShrink: 1},
  narrowText: {fontSize: 13},

  console: {gap: spacing.sm},
  buttonRow: {flexDirection: 'row', gap: 6},
  tallMainRow: {height: 82},
  tallToolRow: {height: sizes.mainButton},
  mainButton: {flex: 2},
  stepButton: {flex: 1},
  toolButton: {
    flexBasis: 'auto',
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '20%',
    paddingHorizontal: 2,
  },
});
