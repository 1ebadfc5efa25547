// Installs crypto.getRandomValues, which uuid requires. It must be imported first.
import 'react-native-get-random-values';

import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {AppRegistry} from 'react-native';

import {name as appName} from './app.json';
import {App} from './src/App';
import {createNativeAudioCue} from './src/services/audio-cue/createNativeAudioCue';
import NativeAudioCue from './src/services/audio-cue/NativeAudioCue';
import {createNativeExternalDisplay} from './src/services/external-display/createNativeExternalDisplay';
import NativeExternalDisplay from './src/services/external-display/NativeExternalDisplay';
import {createNativeWatchLink} from './src/services/watch-link/createNativeWatchLink';
import NativeWatchLink from './src/services/watch-link/NativeWatchLink';

/** @type {import('./src/services/Services').Services} */
const services = {
  audioCue: createNativeAudioCue(NativeAudioCue),
  externalDisplay: createNativeExternalDisplay(NativeExternalDisplay),
  keepAwake: {activate: activateKeepAwake, deactivate: deactivateKeepAwake},
  // RCTAsyncStorageExcludeFromBackup in Info.plist applies to this default instance.
  storage: AsyncStorage,
  watchLink: createNativeWatchLink(NativeWatchLink),
};

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
