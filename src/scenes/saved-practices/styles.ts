import {StyleSheet} from 'react-native';

import {spacing} from 'theme/tokens';

export const styles = StyleSheet.create({
  footerButton: {flexGrow: 1},
  search: {marginBottom: 10},
  searchIcon: {marginLeft: spacing.md, marginRight: -6},
  list: {gap: spacing.sm},
  card: {flexDirection: 'row'},
  cardBody: {
    flex: 1,
    gap: 6,
    justifyContent: 'space-between',
    paddingLeft: 14,
    paddingRight: spacing.sm,
    paddingVertical: 14,
  },
  cardActions: {
    alignItems: 'flex-end',
    gap: spacing.sm,
    justifyContent: 'space-between',
    paddingBottom: spacing.md,
    paddingRight: spacing.md,
    paddingTop: spacing.xs,
  },
  loadButton: {minWidth: 80},
  laneDots: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
  },
  size: {marginLeft: spacing.xs},
});
