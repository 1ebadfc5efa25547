import {StyleSheet} from 'react-native';

import {colors, radii, shadows, spacing} from 'theme/tokens';

export const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.xl,
    justifyContent: 'center',
    padding: spacing.lg,
  },
  sideBySide: {flexDirection: 'row', gap: 2 * spacing.xxl},
  logo: {borderRadius: radii.pill, boxShadow: shadows.logo},
  iconCircle: {
    alignItems: 'center',
    backgroundColor: colors.card,
    borderColor: colors.controlLine,
    borderRadius: radii.pill,
    borderWidth: 1,
    height: 96,
    justifyContent: 'center',
    width: 96,
  },
  body: {gap: spacing.sm, maxWidth: 312, width: '100%'},
  actions: {gap: spacing.md, marginTop: spacing.lg},
});
