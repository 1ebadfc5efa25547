import type {ScreenLayout} from 'hooks/useScreenLayout';
import {breakpoints} from 'theme/tokens';

/** The header, the console and typical safe-area insets. */
const RESERVED_HEIGHT = {portrait: 220, landscape: 170};
const MIN_PANEL_HEIGHT = 200;

type Screen = Pick<ScreenLayout, 'width' | 'height' | 'fontScale'>;

export interface LaneGridLayout {
  columnCount: number;
  /** `row` has the clock beside the name; `panel` has it underneath. */
  cardShape: 'row' | 'panel';
}

function getColumnCount(
  laneCount: number,
  {width, height, fontScale}: Screen,
): number {
  if (width / fontScale < breakpoints.medium) {
    return 1;
  }
  if (width > height) {
    const fitsOneRow = laneCount <= 3 && height < breakpoints.medium;
    return fitsOneRow ? laneCount : Math.ceil(Math.sqrt(laneCount));
  }
  return laneCount > 3 ? 2 : 1;
}

export function getLaneGridLayout(
  laneCount: number,
  screen: Screen,
): LaneGridLayout {
  const columnCount = getColumnCount(laneCount, screen);
  const orientation = screen.width > screen.height ? 'landscape' : 'portrait';
  const cardHeight =
    (screen.height - RESERVED_HEIGHT[orientation]) /
    Math.ceil(laneCount / columnCount);
  return {
    columnCount,
    cardShape:
      cardHeight >= MIN_PANEL_HEIGHT * screen.fontScale ? 'panel' : 'row',
  };
}
