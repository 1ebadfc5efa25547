import {StyleSheet} from 'react-native';

import {fonts, sizes, spacing} from 'theme/tokens';

export const styles = StyleSheet.create({
  input: {
    fontFamily: fonts.extraBold,
    paddingHorizontal: 0,
    textAlign: 'center',
  },
  inputBeforeUnit: {paddingRight: spacing.xs, textAlign: 'right'},
  unit: {flex: 0.5},
  wordUnit: {flex: 1.8},
});

export const sizeStyles = StyleSheet.create({
  compact: {fontSize: 16, minHeight: sizes.touch},
  regular: {fontSize: 20},
  large: {fontFamily: fonts.black, fontSize: 34, minHeight: 62},
});
