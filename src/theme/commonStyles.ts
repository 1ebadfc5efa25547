import {StyleSheet} from 'react-native';

import {colors, opacities, radii, spacing} from './tokens';

export const commonStyles = StyleSheet.create({
  screen: {backgroundColor: colors.screen, flex: 1},
  fill: {flex: 1},
  shrink: {flexShrink: 1},
  centeredText: {textAlign: 'center'},
  disabled: {opacity: opacities.disabled},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  wrappingRow: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  card: {
    backgroundColor: colors.card,
    borderColor: colors.cardLine,
    borderRadius: radii.lg,
    borderWidth: 1,
    overflow: 'hidden',
  },
  divider: {borderTopColor: colors.cardLine, borderTopWidth: 1},
  field: {
    backgroundColor: colors.field,
    borderColor: colors.controlLine,
    borderRadius: radii.md,
    borderWidth: 1,
  },
});
