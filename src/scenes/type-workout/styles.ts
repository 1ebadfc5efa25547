import {StyleSheet} from 'react-native';

import {colors, spacing} from 'theme/tokens';

export const styles = StyleSheet.create({
  panes: {flex: 1, gap: 10},
  sideBySidePanes: {flexDirection: 'row'},
  stackedField: {flex: 0.7, minHeight: 140},
  input: {
    alignSelf: 'stretch',
    fontSize: 17,
    paddingBottom: spacing.md,
    paddingTop: spacing.md,
    textAlignVertical: 'top',
  },
  preview: {gap: 10},
  problemBanner: {backgroundColor: colors.pauseTint},
  emptyPreview: {
    alignItems: 'center',
    flex: 1,
    gap: spacing.md,
    justifyContent: 'center',
    padding: spacing.lg,
  },
  emptyMessage: {maxWidth: 320, textAlign: 'center'},
  diagnostic: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  diagnosticText: {fontSize: 14},
});
