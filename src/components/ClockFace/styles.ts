import {StyleSheet} from 'react-native';

import {fonts, opacities} from 'theme/tokens';

export const styles = StyleSheet.create({
  // Absolute, so that the fitted text cannot change the size of the measured box.
  content: {...StyleSheet.absoluteFill, justifyContent: 'center'},
  dimmed: {opacity: opacities.stoppedClock},
  completionText: {fontFamily: fonts.black, includeFontPadding: false},
});
