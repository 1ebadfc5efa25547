import {StyleSheet} from 'react-native';

import {spacing} from 'theme/tokens';

export const styles = StyleSheet.create({
  row: {
    alignContent: 'center',
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  leading: {alignItems: 'center', width: spacing.xl},
});
