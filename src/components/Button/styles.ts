import {StyleSheet} from 'react-native';

import {colors, fonts, radii, shadows, sizes, spacing} from 'theme/tokens';

export const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    backgroundColor: colors.button,
    borderColor: colors.controlLine,
    borderRadius: radii.md,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'center',
  },
  label: {flexShrink: 1, fontFamily: fonts.extraBold},
});

export const variantStyles = StyleSheet.create({
  neutral: {},
  destructive: {},
  dashed: {
    backgroundColor: colors.transparent,
    borderColor: colors.dashedLine,
    borderRadius: radii.lg,
    borderStyle: 'dashed',
  },
  plain: {backgroundColor: colors.transparent, borderRadius: 0, borderWidth: 0},
  primary: {
    backgroundColor: colors.accent,
    borderColor: colors.primaryLine,
    boxShadow: shadows.primary,
  },
  play: {backgroundColor: colors.play, borderColor: colors.play},
  pause: {backgroundColor: colors.pause, borderColor: colors.pause},
});

export const LABEL_COLORS: Record<keyof typeof variantStyles, string> = {
  neutral: colors.text,
  destructive: colors.danger,
  dashed: colors.text,
  plain: colors.text,
  primary: colors.text,
  play: colors.textOnBright,
  pause: colors.textOnBright,
};

export const layoutStyles = StyleSheet.create({
  regular: {minHeight: sizes.control, paddingHorizontal: 6},
  compact: {minHeight: sizes.touch, paddingHorizontal: spacing.lg},
  large: {minHeight: sizes.mainButton, paddingHorizontal: spacing.xs},
  main: {
    borderRadius: radii.lg,
    minHeight: sizes.mainButton,
    paddingHorizontal: spacing.xs,
  },
  stacked: {flexDirection: 'column', gap: 1, minHeight: sizes.control},
  stackedLarge: {
    borderRadius: radii.lg,
    flexDirection: 'column',
    gap: 0,
    minHeight: sizes.mainButton,
  },
});

export const labelStyles = StyleSheet.create({
  regular: {fontSize: 16},
  compact: {fontSize: 15},
  large: {fontSize: 18},
  main: {fontFamily: fonts.black, fontSize: 24},
  stacked: {fontSize: 12},
  stackedLarge: {fontSize: 14},
});

export const ICON_SIZES: Record<keyof typeof layoutStyles, number> = {
  regular: 21,
  compact: 18,
  large: 24,
  main: 27,
  stacked: 23,
  stackedLarge: 26,
};
