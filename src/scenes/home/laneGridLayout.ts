import type {ScreenLayout} from 'hooks/useScreenLayout';
import {breakpoints} from 'theme/tokens';

/** The header, the console and typical safe-area insets. */
const RESERVED_HEIGHT = 220;
const MIN_PANEL_HEIGHT = 200;

export interface LaneGridLayout {
  columnCount: number;
  /** `row` has the clock beside the name; `panel` has it underneath. */
  cardShape: 'row' | 'panel';
}

function getColumnCount(
  laneCount: number,
  {width, fontScale, isLandscape}: ScreenLayout,
): number {
  if (width / fontScale < breakpoints.medium) {
    return 1;
  }
  if (isLandscape) {
    return Math.ceil(Math.sqrt(laneCount));
  }
  return laneCount > 3 ? 2 : 1;
}

export function getLaneGridLayout(
  laneCount: number,
  screen: ScreenLayout,
): LaneGridLayout {
  const columnCount = getColumnCount(laneCount, screen);
  const cardHeight =
    (screen.height - RESERVED_HEIGHT) / Math.ceil(laneCount / columnCount);
  return {
    columnCount,
    cardShape:
      cardHeight >= MIN_PANEL_HEIGHT * screen.fontScale ? 'panel' : 'row',
  };
}
