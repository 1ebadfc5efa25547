import {StyleSheet, type TextStyle, type ViewStyle} from 'react-native';

import {colors, fonts, spacing} from 'theme/tokens';

import {TILE} from './boardLayout';

export const styles = StyleSheet.create({
  exitBar: {paddingBottom: spacing.xs, paddingHorizontal: spacing.sm},
  cell: {justifyContent: 'center', position: 'absolute'},
  empty: {alignItems: 'center', flex: 1, justifyContent: 'center'},
  emptyTitle: {color: colors.text, fontFamily: fonts.black},
  emptyMessage: {color: colors.textSecondary, fontFamily: fonts.bold},
});

type TileStyles = Record<
  'tile' | 'warningTile' | 'header' | 'clock' | 'noteBox' | 'footer' | 'setRow',
  ViewStyle
> &
  Record<'name' | 'status' | 'note' | 'activity' | 'rep', TextStyle>;

export function createTileStyles(scale: number): TileStyles {
  const padding = TILE.padding * scale;
  const row = {
    alignItems: 'center',
    flexDirection: 'row',
    gap: padding / 2,
  } as const;
  const text = {
    color: colors.screen,
    fontFamily: fonts.black,
    includeFontPadding: false,
  };
  return {
    tile: {
      borderRadius: 32 * scale,
      borderWidth: TILE.border * scale,
      flex: 1,
      overflow: 'hidden',
    },
    warningTile: {backgroundColor: colors.raised},
    header: {...row, height: TILE.header * scale, paddingHorizontal: padding},
    name: {...text, flex: 1},
    status: text,
    clock: {
      flex: 1,
      marginHorizontal: TILE.clockInset * scale,
      marginVertical: TILE.clockMargin * scale,
    },
    noteBox: {
      height: TILE.note * scale,
      justifyContent: 'center',
      paddingHorizontal: padding,
    },
    note: {
      ...text,
      fontFamily: fonts.bold,

      textAlign: 'center',
    },
    footer: {paddingBottom: padding, paddingHorizontal: padding},
    setRow: {...row, height: TILE.setRow * scale},
    activity: {
      ...text,
      flex: 1,
      fontFamily: fonts.extraBold,
    },
    rep: text,
  };
}
