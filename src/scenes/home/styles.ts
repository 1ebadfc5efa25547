import {StyleSheet} from 'react-native';

import {colors, radii, sizes, spacing} from 'theme/tokens';

export const styles = StyleSheet.create({
  brand: {
    alignItems: 'center',
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    gap: spacing.sm,
    minWidth: sizes.touch,
    paddingLeft: spacing.xs,
  },
  pill: {
    alignItems: 'center',
    backgroundColor: colors.button,
    borderRadius: radii.pill,
    flexDirection: 'row',
    minHeight: sizes.touch,
    paddingHorizontal: spacing.md,
  },
  timePill: {paddingLeft: 10, paddingRight: spacing.xs},
  displayChip: {flexShrink: 1, paddingRight: spacing.xs},
  headerChip: {flexShrink: 1, marginRight: spacing.sm},
  displayStatus: {
    flexShrink: 1,
    fontSize: 14,
    marginLeft: spacing.sm,
    marginRight: 'auto',
  },

  grid: {flexGrow: 1},
  gridRow: {flexDirection: 'row', flexGrow: 1},

  console: {flexDirection: 'row', gap: 5, minHeight: sizes.mainButton},
  wideConsole: {gap: spacing.md},
  playAll: {flex: 1.4},
});
