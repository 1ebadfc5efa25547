import {StyleSheet} from 'react-native';

import {colors, radii, spacing} from 'theme/tokens';

export const MAX_SHEET_WIDTH = 560;

export const styles = StyleSheet.create({
  bottomPlacement: {justifyContent: 'flex-end', marginBottom: 0},
  surface: {alignSelf: 'center'},
  sheet: {
    backgroundColor: colors.field,
    borderColor: colors.controlLine,
    borderRadius: radii.xl,
    borderWidth: 1,
    gap: spacing.md,
    padding: spacing.md,
  },
  bottomSheet: {
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    borderWidth: 0,
  },
  header: {alignItems: 'center', flexDirection: 'row', paddingLeft: spacing.sm},
  content: {gap: spacing.md},
});
