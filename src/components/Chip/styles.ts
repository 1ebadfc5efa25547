import {StyleSheet} from 'react-native';

import {colors, radii, sizes, spacing} from 'theme/tokens';

export const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    backgroundColor: colors.card,
    borderColor: colors.controlLine,
    borderRadius: radii.pill,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 6,
    maxWidth: '100%',
    minHeight: sizes.touch,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
  },
  label: {flexShrink: 1, fontSize: 15},
});
