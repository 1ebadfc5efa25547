import {getLaneGridLayout} from './laneGridLayout';

test.each([
  [5, 390, 844, 1, {columnCount: 1, cardShape: 'row'}],
  [2, 390, 844, 1, {columnCount: 1, cardShape: 'panel'}],
  [5, 844, 390, 1, {columnCount: 3, cardShape: 'row'}],
  [3, 844, 390, 1, {columnCount: 3, cardShape: 'panel'}],
  [5, 1180, 820, 1, {columnCount: 3, cardShape: 'panel'}],
  [5, 844, 390, 2, {columnCount: 1, cardShape: 'row'}],
])(
  '%i lanes on %i × %i at font scale %d use %j',
  (laneCount, width, height, fontScale, layout) => {
    expect(getLaneGridLayout(laneCount, {width, height, fontScale})).toEqual(
      layout,
    );
  },
);
