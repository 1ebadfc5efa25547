import {StyleSheet} from 'react-native';

import {colors, radii, spacing} from 'theme/tokens';

export const styles = StyleSheet.create({
  layer: {alignItems: 'center', flex: 1, justifyContent: 'flex-end'},
  centeredLayer: {justifyContent: 'center', paddingBottom: spacing.xxl},
  sheet: {
    backgroundColor: colors.field,
    borderColor: colors.controlLine,
    borderRadius: radii.xl,
    borderWidth: 1,
    flexShrink: 1,
    gap: spacing.md,
    maxWidth: 560,
    padding: spacing.md,
    width: '100%',
  },
  bottomSheet: {
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    borderWidth: 0,
  },
  header: {alignItems: 'center', flexDirection: 'row', paddingLeft: spacing.sm},
  scroll: {flexGrow: 0},
  content: {gap: spacing.md},
});
