import {StyleSheet} from 'react-native';

import {radii, spacing} from 'theme/tokens';

export const styles = StyleSheet.create({
  dot: {borderRadius: radii.pill, height: spacing.md, width: spacing.md},
});
