import {buildBlock} from '../../test/builders';
import {mergeBlocks} from './mergeEdits';
import type {SwimSet} from './types';

function buildBlocks(...sets: Partial<SwimSet>[]) {
  return [{...buildBlock(sets), id: 'block'}];
}

const base = buildBlocks({id: 'a'}, {id: 'b'});

test('edits to different fields of a set are both kept', () => {
  const merged = mergeBlocks(
    base,
    buildBlocks({id: 'a', reps: 8}, {id: 'b'}),
    buildBlocks({id: 'a', intervalSec: 85}, {id: 'b'}),
  );

  expect(merged).toEqual(
    buildBlocks({id: 'a', reps: 8, intervalSec: 85}, {id: 'b'}),
  );
});

test('the editor wins when both sides change one field', () => {
  const merged = mergeBlocks(
    base,
    buildBlocks({id: 'a', reps: 8}, {id: 'b'}),
    buildBlocks({id: 'a', reps: 6}, {id: 'b'}),
  );

  expect(merged[0].sets[0].reps).toBe(8);
});

test('a merged ladder minimum never exceeds the merged interval', () => {
  const merged = mergeBlocks(
    base,
    buildBlocks({id: 'a', minIntervalSec: 80}, {id: 'b'}),
    buildBlocks({id: 'a', intervalSec: 60}, {id: 'b'}),
  );

  expect(merged[0].sets[0]).toMatchObject({
    intervalSec: 60,
    minIntervalSec: 60,
  });
});

test('a set added elsewhere joins the editor’s order', () => {
  const merged = mergeBlocks(
    base,
    buildBlocks({id: 'b'}, {id: 'a'}),
    buildBlocks({id: 'a'}, {id: 'b'}, {id: 'c'}),
  );

  expect(merged).toEqual(buildBlocks({id: 'b'}, {id: 'a'}, {id: 'c'}));
});

test('an untouched set that was deleted elsewhere stays deleted', () => {
  expect(mergeBlocks(base, base, buildBlocks({id: 'b'}))).toEqual(
    buildBlocks({id: 'b'}),
  );
});

test('an edited set outlives its deletion elsewhere', () => {
  const edited = buildBlocks({id: 'a', reps: 8}, {id: 'b'});

  expect(mergeBlocks(base, edited, buildBlocks({id: 'b'}))).toEqual(edited);
});

test('deletions on both sides never leave the practice empty', () => {
  expect(
    mergeBlocks(base, buildBlocks({id: 'a'}), buildBlocks({id: 'b'})),
  ).toEqual(buildBlocks({id: 'a'}));
});
