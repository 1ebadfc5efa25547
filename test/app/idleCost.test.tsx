import {screen} from '@testing-library/react-native';
import {Provider} from 'react-redux';

import {pauseLane} from 'domain/commands';
import type {Lane} from 'domain/types';

import {buildLane, buildRunningLane, START_MS} from '../builders';
import {advanceSeconds, renderApp} from '../renderApp';

const runningLanes = [0.1, 0.2, 0.3, 0.4, 0.5].map(elapsedSec =>
  buildRunningLane(elapsedSec, {sets: [{reps: 99, intervalSec: 5}]}),
);

async function renderSettledApp(lanes: Lane[]) {
  const app = await renderApp({lanes, settings: {audioEnabled: true}});
  await advanceSeconds(2);
  app.watch.terminate();
  return app;
}

async function countTimeouts(seconds: number) {
  const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');
  await advanceSeconds(seconds);
  const timeoutCount = setTimeoutSpy.mock.calls.length;
  setTimeoutSpy.mockRestore();
  return timeoutCount;
}

test('five running lanes out of phase cost one timer each per second, plus one for the time of day', async () => {
  await renderSettledApp(runningLanes);

  expect(await countTimeouts(10)).toBe(60);
});

test('idle, paused and complete lanes run no timer', async () => {
  await renderSettledApp([
    buildLane(),
    pauseLane(buildRunningLane(0.3), START_MS),
    buildRunningLane(9999.5),
  ]);

  expect(await countTimeouts(10)).toBe(10);
});

test('the passing of time dispatches, stores and sends nothing', async () => {
  const {storage, watchLink} = await renderSettledApp(runningLanes);
  const onEffect = jest.fn();
  screen.UNSAFE_getByType(Provider).props.store.subscribe(onEffect);
  jest.spyOn(storage, 'setItem').mockImplementation(onEffect);
  jest.spyOn(watchLink, 'send').mockImplementation(onEffect);

  await advanceSeconds(600);

  expect(screen.getAllByText('SET COMPLETE')).toHaveLength(5);
  expect(onEffect).not.toHaveBeenCalled();
});
