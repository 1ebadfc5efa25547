import {screen} from '@testing-library/react-native';

import {buildBlock, buildLane, buildPractice} from '../builders';
import {
  fillField,
  getButton,
  getLaneCard,
  pressButton,
  renderApp,
} from '../renderApp';

const kickBlocks = [buildBlock([{reps: 8, label: '50 kick', intervalSec: 65}])];
const monday = buildPractice({
  name: 'Monday',
  lanes: [
    {name: 'Fast', color: 'red', blocks: kickBlocks},
    {name: 'Steady', color: 'blue', blocks: kickBlocks},
  ],
});
const friday = buildPractice({name: 'Friday'});

async function renderSavedPractices(practices = [monday, friday]) {
  await renderApp({lanes: [buildLane({name: 'Sprint'})], practices});
  await pressButton('Saved Practices');
}

test('with none saved, the list says so', async () => {
  await renderSavedPractices([]);

  expect(
    screen.getByRole('heading', {name: 'No saved practices'}),
  ).toBeOnTheScreen();
});

test('the current lanes are saved under a name', async () => {
  await renderSavedPractices([]);

  await pressButton('Save Current Lanes');
  await fillField('Practice name', 'Threshold');
  await pressButton('Save');

  expect(getButton('Load Threshold')).toBeOnTheScreen();
});

test('a practice needs a name', async () => {
  await renderSavedPractices([]);

  await pressButton('Save Current Lanes');
  await fillField('Practice name', '  ');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
});

test('a 501st practice is refused', async () => {
  await renderSavedPractices(Array.from({length: 500}, () => buildPractice()));

  await pressButton('Save Current Lanes');

  expect(
    screen.getByText('Limit of 500 practices. Delete one to save another.'),
  ).toBeOnTheScreen();
});

test('Load keeps the name of an existing lane', async () => {
  await renderSavedPractices();

  await pressButton('Load Monday');

  expect(getLaneCard('Sprint')).toHaveTextContent(/50 kick/);
});

test('Load gives a new lane its saved name', async () => {
  await renderSavedPractices();

  await pressButton('Load Monday');

  expect(getLaneCard('Steady')).toHaveTextContent(/50 kick/);
});

test('a practice can be previewed', async () => {
  await renderSavedPractices();

  await pressButton('Preview Monday');

  expect(getButton('Steady, 8:40')).toBeOnTheScreen();
});

test.each([' MÓNDAY ', 'kick 50', '8x50', '8 × 50'])(
  'searching for "%s" finds only Monday',
  async query => {
    await renderSavedPractices();

    await fillField('Search', query);

    expect(getButton(/^Load /)).toHaveAccessibleName('Load Monday');
  },
);

test('a search with no result says so', async () => {
  await renderSavedPractices();

  await fillField('Search', 'relay (');

  expect(screen.getByRole('heading', {name: 'No matches'})).toBeOnTheScreen();
});

test('a practice can be renamed', async () => {
  await renderSavedPractices();

  await pressButton('Options for Monday', 'Rename');
  await fillField('Practice name', 'Tuesday');
  await pressButton('Save');

  expect(getButton('Load Tuesday')).toBeOnTheScreen();
});

test('a practice is deleted once confirmed', async () => {
  await renderSavedPractices();

  await pressButton('Options for Monday', 'Delete', 'Delete');

  expect(getButton(/^Load /)).toHaveAccessibleName('Load Friday');
});

test('a failed read can be tried again', async () => {
  const {storage} = await renderApp({practices: [monday]});
  jest
    .spyOn(storage, 'getAllKeys')
    .mockRejectedValueOnce(new Error('I/O error'));

  await pressButton('Saved Practices', 'Try Again');

  expect(getButton('Load Monday')).toBeOnTheScreen();
});
