import {StyleSheet} from 'react-native';

import {spacing} from 'theme/tokens';

export const styles = StyleSheet.create({
  field: {gap: 5},
  label: {paddingLeft: spacing.xs},
  error: {flexDirection: 'row', gap: spacing.xs, paddingLeft: spacing.xs},
});
