import {StyleSheet} from 'react-native';

import {colors, radii, shadows, sizes, spacing} from 'theme/tokens';

export const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    backgroundColor: colors.header,
    borderColor: colors.headerLine,
    borderRadius: radii.xl,
    borderWidth: 1,
    boxShadow: shadows.header,
    flexDirection: 'row',
    height: 54,
    paddingHorizontal: 6,
  },
  shortBar: {height: 48},
  tabletBar: {height: 60, paddingHorizontal: spacing.md},
  titleRow: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
  },
  action: {width: sizes.touch},
});
