import {StyleSheet} from 'react-native';

import {fonts} from 'theme/tokens';

export const styles = StyleSheet.create({
  box: {alignSelf: 'stretch', pointerEvents: 'none'},
  text: {
    fontFamily: fonts.black,
    includeFontPadding: false,
    position: 'absolute',
  },
});

// The text is wider than its box, so that pixel rounding never wraps it.
export const alignmentStyles = StyleSheet.create({
  center: {left: '-10%', right: '-10%', textAlign: 'center'},
  right: {left: '-20%', right: 0, textAlign: 'right'},
});
