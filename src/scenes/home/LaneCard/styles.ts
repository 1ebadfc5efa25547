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
    // The widest badge, so that a change of state does not resize the clock.
    minWidth: 98,
  },
  rowName: {maxWidth: '100%'},
  rowClock: {flex: 1, marginVertical: 5},
  rowDetails: {
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  // A label with no room wraps out of sight, instead of showing a sliver.
  oneLineDetails: {height: 18, overflow: 'hidden'},

  panelContent: {flex: 1, paddingHorizontal: 14, paddingVertical: 10},
  tabletPanelContent: {paddingHorizontal: 18, paddingVertical: spacing.lg},
  panelClock: {
    flexGrow: 1,
    marginBottom: spacing.md,
    marginTop: spacing.sm,
    minHeight: 56,
  },
  tabletPanelClock: {
    marginBottom: 22,
    marginHorizontal: spacing.sm,
    marginTop: 18,
  },
  panelActivity: {marginTop: spacing.sm},
  tabletCaption: {fontSize: 15},
});
