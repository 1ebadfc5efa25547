import {buildLane, createIdSequence} from '../../test/builders';
import {playLane} from './commands';
import {
  addLane,
  copyLane,
  deleteLane,
  getDefaultLaneName,
  getFirstUnusedColor,
} from './laneList';

test('getDefaultLaneName takes the lowest unused number', () => {
  expect(
    getDefaultLaneName([
      buildLane({name: 'Lane 1'}),
      buildLane({name: 'Lane 3'}),
    ]),
  ).toBe('Lane 2');
});

test('getFirstUnusedColor skips the colors in use', () => {
  expect(
    getFirstUnusedColor([
      buildLane({color: 'cyan'}),
      buildLane({color: 'violet'}),
    ]),
  ).toBe('orange');
});

test('a copy of a running lane is added idle, at the end, in the first unused color', () => {
  const lanes = [
    playLane(buildLane({name: 'Sprint', color: 'cyan'}), 0),
    buildLane({color: 'orange'}),
  ];

  const [, , copy] = addLane(
    lanes,
    copyLane(lanes[0], lanes, createIdSequence()),
    1000,
  );

  expect(copy).toMatchObject({
    name: 'Sprint copy',
    color: 'violet',
    position: 2,
    run: {status: 'idle'},
  });
});

test('copyLane gives the lane, its blocks and its sets new ids', () => {
  expect(copyLane(buildLane(), [], createIdSequence('new'))).toMatchObject({
    id: 'new-1',
    blocks: [{id: 'new-2', sets: [{id: 'new-3'}]}],
  });
});

test('copyLane truncates the name to 20 code points', () => {
  expect(
    copyLane(buildLane({name: '🏊'.repeat(18)}), [], createIdSequence()).name,
  ).toBe(`${'🏊'.repeat(18)} c`);
});

test('addLane refuses a sixth lane', () => {
  const lanes = Array.from({length: 5}, () => buildLane());

  expect(addLane(lanes, buildLane(), 0)).toBe(lanes);
});

test('deleteLane keeps positions contiguous', () => {
  const lanes = ['a', 'b', 'c'].map((id, position) =>
    buildLane({id, position}),
  );

  expect(deleteLane(lanes, 'b')).toMatchObject([
    {id: 'a', position: 0},
    {id: 'c', position: 1},
  ]);
});
