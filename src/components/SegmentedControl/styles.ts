import {StyleSheet} from 'react-native';

import {colors, radii, sizes, spacing} from 'theme/tokens';

const GROUP_PADDING = 3;

export const styles = StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap', padding: GROUP_PADDING},
  option: {
    alignItems: 'center',
    borderRadius: radii.md - GROUP_PADDING,
    flexDirection: 'row',
    flexGrow: 1,
    gap: spacing.xs,
    justifyContent: 'center',
    minHeight: sizes.touch,
    paddingHorizontal: spacing.xs,
  },
  checkedOption: {backgroundColor: colors.accent},
  label: {fontSize: 15},
});
