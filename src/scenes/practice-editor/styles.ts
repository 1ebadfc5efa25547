import {StyleSheet} from 'react-native';

import {colors, radii, sizes, spacing} from 'theme/tokens';

export const styles = StyleSheet.create({
  content: {gap: 10},
  totals: {
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: 6,
  },
  swatches: {flexDirection: 'row', flexWrap: 'wrap'},
  swatchCell: {alignItems: 'center'},
  swatchRing: {
    borderColor: colors.transparent,
    borderRadius: radii.pill,
    borderWidth: 2,
    height: sizes.touch,
    padding: 3,
    width: sizes.touch,
  },
  checkedSwatchRing: {borderColor: colors.text},
  swatch: {
    alignItems: 'center',
    borderRadius: radii.pill,
    flex: 1,
    justifyContent: 'center',
  },
});
