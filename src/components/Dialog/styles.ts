import {StyleSheet} from 'react-native';

import {colors, radii, spacing} from 'theme/tokens';

export const MAX_DIALOG_WIDTH = 360;

export const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    backgroundColor: colors.field,
    borderColor: colors.controlLine,
    borderRadius: radii.xl,
    borderWidth: 1,
    marginHorizontal: 0,
  },
  // Overrides the top margin that Paper gives to a dialog's first child.
  body: {marginTop: 0},
  content: {gap: spacing.sm, padding: 20},
  actions: {gap: spacing.sm, marginTop: spacing.md},
  actionRow: {flexDirection: 'row-reverse'},
  rowButton: {flex: 1},
});
