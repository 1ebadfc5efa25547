import {StyleSheet} from 'react-native';

import {colors, sizes, spacing} from 'theme/tokens';

export const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    backgroundColor: colors.field,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
  },
  titleRow: {
    alignItems: 'center',

    flexDirection: 'row',
    flexGrow: 1,
  },
  title: {
    alignItems: 'baseline',
    columnGap: spacing.sm,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  titleText: {fontSize: 17},
  row: {
    alignItems: 'center',
    backgroundColor: colors.card,
    flexDirection: 'row',
  },
  set: {flex: 1, paddingRight: spacing.md, paddingVertical: spacing.sm},
  addSet: {flex: 1, paddingLeft: sizes.touch + spacing.lg},
});
