import {StyleSheet} from 'react-native';

import {sizes} from 'theme/tokens';

export const styles = StyleSheet.create({
  handle: {
    alignItems: 'center',
    height: sizes.control,
    justifyContent: 'center',
    width: sizes.touch,
  },
});
