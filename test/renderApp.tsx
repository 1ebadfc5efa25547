import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
} from 'react-native-reanimated';

import type {Lane} from 'domain/types';

import {FakeExternalDisplay} from '../dev/fakes/FakeExternalDisplay';
import {App} from '../src/App';
import {FakeWatch} from './fakes/FakeWatch';
import {LoopbackPair} from './fakes/LoopbackPair';
import type {MemoryStorage} from './fakes/MemoryStorage';
import {RecordingAudioCue} from './fakes/RecordingAudioCue';
import {RecordingKeepAwake} from './fakes/RecordingKeepAwake';
import type {StoredData} from './fakes/storedEntries';
import {createStorage} from './launchStore';

// Under Jest no scroll view has a native tag, which Reanimated warns about.
configureReanimatedLogger({level: ReanimatedLogLevel.error});

type Name = string | RegExp;

interface Options extends StoredData {
  storage?: MemoryStorage;
  externalDisplay?: FakeExternalDisplay;
}

export async function advanceSeconds(seconds: number) {
  await act(async () => jest.advanceTimersByTime(seconds * 1000));
}

/** Launches the real App on fakes, with a watch on the other end of its link. */
export async function renderApp(options: Options = {}) {
  const {
    storage = createStorage(options),
    externalDisplay = new FakeExternalDisplay(),
  } = options;
  const loopback = new LoopbackPair();
  const watch = new FakeWatch(loopback.watchLink);
  const services = {
    audioCue: new RecordingAudioCue(),
    externalDisplay,
    keepAwake: new RecordingKeepAwake(),
    storage,
    watchLink: loopback.phoneLink,
  };
  watch.launch();
  render(<App services={services} />);
  await act(() => jest.advanceTimersByTimeAsync(0));
  return {...services, loopback, watch};
}

/** Launches the app with only `lane`, and opens its Practice Editor. */
export async function renderEditor(lane: Lane) {
  const app = await renderApp({lanes: [lane]});
  await openLane(lane.name);
  await pressButton('Edit Practice');
  return app;
}

/** Terminates the app after 1 s, and launches it on the same `storage` `seconds` from now. */
export async function relaunchApp(storage: MemoryStorage, seconds: number) {
  await advanceSeconds(1);
  screen.unmount();
  await advanceSeconds(seconds - 1);
  return renderApp({storage});
}

/** Moves the system clock on by `seconds` with no timer running, then returns to the foreground. */
export async function suspendApp(seconds: number) {
  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.map(([, listener]) => listener);
  jest.setSystemTime(Date.now() + seconds * 1000);
  await act(async () => listeners.forEach(listener => listener('active')));
}

export function getButton(name: Name) {
  return screen.getByRole('button', {name});
}

export function getField(label: string) {
  return screen.getByLabelText(label);
}

export function getLaneCard(laneName: string) {
  return getButton(new RegExp(`^${laneName},`));
}

/** The accessible names of the Practice Editor's timed sets and rests. */
export function getSetNames(): string[] {
  return screen
    .getAllByRole('button', {name: /\d:\d\d$/})
    .map(row => row.props.accessibilityLabel);
}

export async function pressControl(role: string, name: Name) {
  await act(async () => fireEvent.press(screen.getByRole(role, {name})));
}

/** Presses each of the buttons in `names`, in order. */
export async function pressButton(...names: Name[]) {
  for (const name of names) {
    await pressControl('button', name);
  }
}

export async function openLane(laneName: string) {
  await pressButton(new RegExp(`^${laneName},`));
}

export async function fillField(label: string, text: string) {
  await act(async () => fireEvent.changeText(getField(label), text));
}

/** Gives the scoreboard its size, which nothing measures outside a device. */
export function layOutScoreboard() {
  fireEvent(screen.getByTestId('scoreboard'), 'layout', {
    nativeEvent: {layout: {width: 1920, height: 1080}},
  });
}
