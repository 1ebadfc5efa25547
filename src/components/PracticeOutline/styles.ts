import {StyleSheet} from 'react-native';

import {colors, spacing} from 'theme/tokens';

export const styles = StyleSheet.create({
  blockTitle: {
    backgroundColor: colors.field,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  set: {paddingHorizontal: 14, paddingVertical: spacing.sm},
  currentSet: {backgroundColor: colors.neutralTint},
});
