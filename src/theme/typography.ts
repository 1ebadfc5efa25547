import {StyleSheet} from 'react-native';

import {fonts} from './tokens';

// No fontWeight, which on Android would replace the named font file, and no
// lineHeight, so that lines grow with the system text size.
export const typography = StyleSheet.create({
  display: {fontFamily: fonts.extraBold, fontSize: 28},
  title: {fontFamily: fonts.extraBold, fontSize: 23},
  heading: {fontFamily: fonts.extraBold, fontSize: 19},
  strong: {fontFamily: fonts.extraBold, fontSize: 16},
  body: {fontFamily: fonts.bold, fontSize: 16},
  paragraph: {fontFamily: fonts.semiBold, fontSize: 16},
  caption: {fontFamily: fonts.bold, fontSize: 13},
  overline: {
    fontFamily: fonts.extraBold,
    fontSize: 12,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
});

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 2;
/** For text in bars that cannot grow or scroll, as in the platforms' own tab bars. */
export const MAX_BAR_FONT_SCALE = 1.3;
