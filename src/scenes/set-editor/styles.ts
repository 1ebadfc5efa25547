import {StyleSheet} from 'react-native';

import {radii, spacing} from 'theme/tokens';

export const styles = StyleSheet.create({
  content: {gap: spacing.md},
  preview: {
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  previewBody: {justifyContent: 'center'},
  bars: {alignItems: 'flex-end', flexDirection: 'row', gap: spacing.sm},
  barColumn: {alignItems: 'center', flex: 1, gap: spacing.xs},
  bar: {alignSelf: 'stretch', borderRadius: radii.sm},
  explanation: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
});
