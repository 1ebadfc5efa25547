import {StyleSheet} from 'react-native';

import {colors, fonts, radii, sizes, spacing} from 'theme/tokens';

export const styles = StyleSheet.create({
  column: {flex: 1, gap: 10},
  readableColumn: {
    alignSelf: 'center',
    maxWidth: sizes.readableWidth,
    width: '100%',
  },
  panes: {flex: 1, flexDirection: 'row', gap: spacing.lg},
  sidePane: {gap: 10, width: '44%'},
  sideContent: {gap: 10},
  warning: {
    backgroundColor: colors.pauseTint,
    borderRadius: radii.md,
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm,
  },
  // The frame already applies the safe area, which Paper would add again.
  snackbarWrapper: {paddingBottom: 0, paddingHorizontal: 0},
  landscapeSnackbarWrapper: {maxWidth: 400},
  snackbar: {
    borderColor: colors.dashedLine,
    borderRadius: radii.md,
    borderWidth: 1,
    margin: 0,
  },
  undoButton: {minHeight: sizes.touch},
  undoLabel: {fontFamily: fonts.black, fontSize: 16},
});
