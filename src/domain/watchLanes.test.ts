import {buildLane} from '../../test/builders';
import {chooseWatchLane, resolveWatchLaneIds} from './watchLanes';

const lanes = ['a', 'b', 'c'].map(id => buildLane({id}));

test('the watch starts with the first two lanes', () => {
  expect(resolveWatchLaneIds(lanes, [])).toEqual(['a', 'b']);
});

test('a third choice replaces the older one', () => {
  expect(chooseWatchLane(['a', 'b'], 'c')).toEqual(['b', 'c']);
});

test('choosing a chosen lane makes it the newer one', () => {
  expect(chooseWatchLane(['a', 'b'], 'a')).toEqual(['b', 'a']);
});

test('a deleted choice is refilled from the top of the list', () => {
  expect(resolveWatchLaneIds(lanes, ['deleted', 'c'])).toEqual(['a', 'c']);
});
