import {StyleSheet} from 'react-native';

import {colors, radii} from 'theme/tokens';

export const styles = StyleSheet.create({
  track: {
    backgroundColor: colors.controlLine,
    borderRadius: radii.pill,
    padding: 3,
    width: 50,
  },
  trackOn: {backgroundColor: colors.accent},
  thumb: {
    backgroundColor: colors.text,
    borderRadius: radii.pill,
    height: 24,
    transform: [{translateX: 0}],
    width: 24,
  },
  thumbOn: {transform: [{translateX: 20}]},
});
