import './app.css';

import {AppRegistry} from 'react-native';

import {App} from '../src/App';
import {FakeWatch} from '../test/fakes/FakeWatch';
import {LoopbackPair} from '../test/fakes/LoopbackPair';
import {RecordingKeepAwake} from '../test/fakes/RecordingKeepAwake';
import {browserAudioCue} from './fakes/browserAudioCue';
import {browserStorage} from './fakes/browserStorage';
import {DisplayContent} from './fakes/DisplayContent';
import {FakeExternalDisplay} from './fakes/FakeExternalDisplay';

/** The fakes around the running app, for the workbench and the browser tests. */
export interface Peripherals {
  display: FakeExternalDisplay;
  loopback: LoopbackPair;
  watch: FakeWatch;
  /** Renders the external display's content into `container`, as a second React root. */
  mountDisplay(container: HTMLElement): void;
}

declare global {
  interface Window {
    peripherals: Peripherals;
  }
}

const display = new FakeExternalDisplay();
const loopback = new LoopbackPair();
const watch = new FakeWatch(loopback.watchLink);
const services = {
  audioCue: browserAudioCue,
  externalDisplay: display,
  keepAwake: new RecordingKeepAwake(),
  storage: browserStorage,
  watchLink: loopback.phoneLink,
};

function mountRoot(appKey: string, container: HTMLElement | null): void {
  // react-native-web takes an element where React Native takes a numeric tag.
  AppRegistry.runApplication(appKey, {
    initialProps: {},
    rootTag: container as never,
  });
}

AppRegistry.registerComponent('App', () => () => <App services={services} />);
AppRegistry.registerComponent('Display', () => () => (
  <DisplayContent display={display} />
));

window.peripherals = {
  display,
  loopback,
  watch,
  mountDisplay: container => mountRoot('Display', container),
};
watch.launch();
mountRoot('App', document.getElementById('root'));
