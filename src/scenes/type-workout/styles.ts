import {StyleSheet} from 'react-native';

import {spacing} from 'theme/tokens';

export const styles = StyleSheet.create({
  panes: {flex: 1, gap: 10},
  sideBySidePanes: {flexDirection: 'row'},
  stackedField: {flex: 0.75, minHeight: 140},
  input: {
    alignSelf: 'stretch',
    fontSize: 17,
    paddingBottom: spacing.md,
    paddingTop: spacing.md,
    textAlignVertical: 'top',
  },
  preview: {flexGrow: 1, gap: 10},
  emptyPreview: {
    alignItems: 'center',
    flexGrow: 1,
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
  diagnosticText: {flex: 1, fontSize: 14},
});
