import {StyleSheet} from 'react-native';

import {colors, fonts, radii} from 'theme/tokens';

export const TONES = {
  active: {color: colors.play, backgroundColor: colors.playTint},
  warning: {color: colors.pause, backgroundColor: colors.pauseTint},
  rest: {color: colors.rest, backgroundColor: colors.restTint},
  neutral: {color: colors.text, backgroundColor: colors.neutralTint},
};

export const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: radii.pill,
    flexDirection: 'row',
    gap: 3,
    minHeight: 22,
    paddingLeft: 6,
    paddingRight: 9,
  },
  label: {fontFamily: fonts.black, fontSize: 11, letterSpacing: 0.5},
});
