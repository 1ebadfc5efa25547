import {StyleSheet} from 'react-native';

import {spacing} from 'theme/tokens';

export const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: spacing.lg, paddingTop: 6},
  cueType: {paddingBottom: spacing.md, paddingHorizontal: spacing.md},
  hint: {paddingHorizontal: 14, paddingVertical: 10},
  privacy: {marginTop: 'auto', textAlign: 'center'},
});
