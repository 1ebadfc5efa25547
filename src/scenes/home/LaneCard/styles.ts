import {StyleSheet} from 'react-native';

import {spacing} from 'theme/tokens';

export const styles = StyleSheet.create({
  card: {flex: 1, flexDirection: 'row'},
  colorBar: {width: 6},

  rowContent: {
    flex: 1,
    gap: 5,
    paddingBottom: 10,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
  },
  rowTop: {flexDirection: 'row', flexGrow: 1, gap: spacing.sm},
  rowIdentity: {
    alignItems: 'flex-start',
    gap: 2,
    justifyContent: 'center',
    maxWidth: '56%',
  },
  rowName: {maxWidth: '100%'},
  rowClock: {flex: 1, marginVertical: 5},
  rowLabel: {flex: 1, textAlign: 'right'},

  panelContent: {flex: 1, paddingHorizontal: 14, paddingVertical: 10},
  tabletPanelContent: {paddingHorizontal: 18, paddingVertical: spacing.lg},
  panelClock: {flexGrow: 1, marginVertical: spacing.sm, minHeight: 56},
  tabletPanelClock: {marginHorizontal: spacing.sm, marginVertical: 18},
  panelActivity: {marginTop: spacing.sm},
  tabletCaption: {fontSize: 15},
});
