import {StyleSheet} from 'react-native';

import {radii, sizes} from 'theme/tokens';

export const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radii.pill,
    height: sizes.touch,
    justifyContent: 'center',
    width: sizes.touch,
  },
});
