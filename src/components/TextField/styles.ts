import {StyleSheet} from 'react-native';

import {colors, fonts, spacing} from 'theme/tokens';

export const styles = StyleSheet.create({
  box: {alignItems: 'center', flexDirection: 'row'},
  focused: {borderColor: colors.textSecondary},
  invalid: {borderColor: colors.danger},
  input: {
    color: colors.text,
    flex: 1,
    fontFamily: fonts.bold,
    fontSize: 18,
    minHeight: 50,
    minWidth: 0,
    // The border of `box` shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingHorizontal: 14,
    paddingVertical: 0,
  },
  counter: {paddingRight: spacing.md, textAlign: 'right'},
});
