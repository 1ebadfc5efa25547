import {
  formatDiagnostics,
  formatLanes,
  parseLines,
} from '../../../../test/workoutQueries';

test('leaves out distances that add up to one rep of the set above', () => {
  const result = parseLines('6x75 on 1:20', '25 drill / 50 swim');

  expect(formatLanes(result)).toEqual(['[6x75 1:20]']);
  expect(formatDiagnostics(result)).toEqual(['2 setBreakdown']);
});

test('keeps one swim of the same distance as the set above', () => {
  const result = parseLines('6x100 on 1:40', '100 easy');

  expect(formatLanes(result)).toEqual(['[6x100 1:40, 1x100 easy untimed]']);
});

test('reads a title with the sum of the sets below as a title', () => {
  const result = parseLines('Warm up: 500', '300 on 5:00', '4x50 on 1:00');

  expect(formatLanes(result)).toEqual(['[1x300 5:00, 4x50 1:00]']);
  expect(formatDiagnostics(result)).toEqual(['1 readAsTitle']);
});

test('reads a title with any other distance as a set', () => {
  const result = parseLines('Warm up: 500', '4x50 on 1:00');

  expect(formatLanes(result)).toEqual(['[1x500 untimed, 4x50 1:00]']);
});
