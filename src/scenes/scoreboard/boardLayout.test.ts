import {getBoardLayout} from './boardLayout';

test.each([
  [5, 0.19],
  [2, 0.29],
  [1, 0.55],
])(
  '%i lanes on 1920 × 1080 have digits of at least %d of the height',
  (laneCount, fraction) => {
    expect(
      getBoardLayout({width: 1920, height: 1080}, laneCount).digitHeight / 1080,
    ).toBeGreaterThanOrEqual(fraction);
  },
);

test.each([
  [1920, 1080, 3],
  [1024, 768, 2],
  [390, 844, 1],
  [3840, 1080, 3],
  [3840, 540, 5],
])('five lanes on %i × %i use %i columns', (width, height, columnCount) => {
  expect(getBoardLayout({width, height}, 5).columnCount).toBe(columnCount);
});
