import {DIGIT_HEIGHT_EM, fitFontSize, type Size} from 'theme/clockMetrics';

/** Lengths inside a tile, in points at `scale` 1: five lanes on 1920 × 1080. */
export const TILE = {
  width: 624,
  height: 522,
  border: 3,
  header: 80,
  clockInset: 9,
  clockMargin: 19,
  note: 66,
  setRow: 76,
  bar: 24,
  padding: 22,
} as const;

const REFERENCE_SHORT_SIDE = 1080;
const REFERENCE_GAP = 12;
/** Beyond this, a larger tile gives all of its extra room to the digits. */
const MAX_RELATIVE_SCALE = 1.35;
/** The grid is chosen for m:ss, so that it does not change from set to set. */
const REFERENCE_CLOCK_TEXT = '0:00';
const HEIGHT_AROUND_CLOCK =
  2 * (TILE.border + TILE.clockMargin) +
  TILE.header +
  TILE.setRow +
  TILE.bar +
  TILE.padding;

export interface BoardLayout {
  columnCount: number;
  rowCount: number;
  gap: number;
  tile: Size;
  /** Multiplies each length of `TILE`. */
  scale: number;
  digitHeight: number;
  /** True when a note fits without shrinking the digits. */
  hasRoomForNote: boolean;
}

function createLayout(
  board: Size,
  laneCount: number,
  columnCount: number,
): BoardLayout {
  const boardScale = Math.min(board.width, board.height) / REFERENCE_SHORT_SIDE;
  const gap = REFERENCE_GAP * boardScale;
  const rowCount = Math.ceil(laneCount / columnCount);
  const tile = {
    width: (board.width - gap) / columnCount - gap,
    height: (board.height - gap) / rowCount - gap,
  };
  const scale = Math.min(
    tile.width / TILE.width,
    tile.height / TILE.height,
    MAX_RELATIVE_SCALE * boardScale,
  );
  const clockBox = {
    width: tile.width - 2 * (TILE.border + TILE.clockInset) * scale,
    height: tile.height - HEIGHT_AROUND_CLOCK * scale,
  };
  const digitHeight =
    fitFontSize(REFERENCE_CLOCK_TEXT, clockBox) * DIGIT_HEIGHT_EM;
  const hasRoomForNote = clockBox.height - digitHeight >= TILE.note * scale;
  return {columnCount, rowCount, gap, tile, scale, digitHeight, hasRoomForNote};
}

/** The grid of `laneCount` ≥ 1 tiles that gives the tallest digits on `board`. */
export function getBoardLayout(board: Size, laneCount: number): BoardLayout {
  return Array.from({length: laneCount}, (_, index) =>
    createLayout(board, laneCount, index + 1),
  ).reduce((best, layout) =>
    layout.digitHeight > best.digitHeight ? layout : best,
  );
}

/** The position and size of the cell at `index`, in reading order. */
export function getCellFrame(
  {columnCount, gap, tile}: BoardLayout,
  index: number,
): Size & {left: number; top: number} {
  return {
    ...tile,
    left: gap + (index % columnCount) * (tile.width + gap),
    top: gap + Math.floor(index / columnCount) * (tile.height + gap),
  };
}
