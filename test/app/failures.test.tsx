import {screen} from '@testing-library/react-native';

import {buildLane, buildRunningLane} from '../builders';
import {MemoryStorage} from '../fakes/MemoryStorage';
import {createStorage} from '../launchStore';
import {
  advanceSeconds,
  getLaneCard,
  pressButton,
  renderApp,
} from '../renderApp';

test('storage with only a corrupt record starts at "No lanes yet"', async () => {
  await renderApp({storage: new MemoryStorage([['lane:a', '{"version":1,']])});

  expect(screen.getByText('No lanes yet')).toBeOnTheScreen();
});

test('a failed read starts at "No lanes yet"', async () => {
  const storage = createStorage({lanes: [buildLane()]});
  jest.spyOn(storage, 'getAllKeys').mockRejectedValue(new Error('I/O error'));

  await renderApp({storage});

  expect(screen.getByText('No lanes yet')).toBeOnTheScreen();
});

test('a failed read says that nothing was erased', async () => {
  const storage = createStorage({lanes: [buildLane()]});
  jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('I/O error'));

  await renderApp({storage});

  expect(screen.getByRole('alert')).toHaveTextContent(/Nothing was erased/);
});

test('a failed write is shown until a later write succeeds', async () => {
  const {storage} = await renderApp({lanes: [buildLane()]});
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));

  await pressButton('Play All');
  await advanceSeconds(1);
  expect(screen.getByRole('alert')).toHaveTextContent(/not saved yet/);

  await pressButton('Send off', 'Pause All');
  await advanceSeconds(1);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a render error shows a recovery screen and loses no lane', async () => {
  await renderApp({lanes: [buildRunningLane(10, {name: 'Sprint'})]});
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const getSeconds = jest
    .spyOn(Date.prototype, 'getSeconds')
    .mockImplementation(() => {
      throw new Error('render failure');
    });
  await advanceSeconds(5);
  getSeconds.mockRestore();
  consoleError.mockRestore();

  await pressButton('Back to Lanes');

  expect(getLaneCard('Sprint')).toHaveTextContent(/RUNNING0:15/);
});
