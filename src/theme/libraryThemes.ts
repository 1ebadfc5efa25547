import {DarkTheme, type Theme} from '@react-navigation/native';
import {configureFonts, MD3DarkTheme} from 'react-native-paper';

import {colors, fonts} from './tokens';

export const paperTheme = {
  dark: true,
  fonts: configureFonts({
    config: {fontFamily: fonts.bold, fontWeight: 'normal'},
  }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.accent,
    background: colors.screen,
    surface: colors.field,
    onSurface: colors.text,
    error: colors.danger,
    backdrop: colors.backdrop,
    inverseSurface: colors.raised,
    inverseOnSurface: colors.text,
    inversePrimary: colors.pause,
  },
};

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.screen,
    card: colors.header,
    text: colors.text,
    border: colors.controlLine,
  },
};
