import {type ReactElement, useEffect, useState} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider} from 'react-native-paper';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {PersistGate} from 'redux-persist/integration/react';

import {ConfirmationHost} from 'components/Dialog/ConfirmationHost';
import {ErrorBoundary} from 'components/ErrorBoundary';
import {Loading} from 'components/Loading';
import {OverlayHost} from 'components/Overlay/OverlayHost';
import {TapBlocker} from 'components/TapBlocker';
import {startObservers} from 'data/observers/startObservers';
import {type AppStore, createAppStore} from 'data/store';
import {Navigator} from 'scenes/Navigator';
import {Recovery} from 'scenes/recovery';
import {createExternalScoreboard} from 'scenes/scoreboard/createExternalScoreboard';
import type {Services} from 'services/Services';
import {commonStyles} from 'theme/commonStyles';
import {paperTheme} from 'theme/libraryThemes';

interface Props {
  services: Services;
}

/** The store and its observers are outside the error boundary, so a render error loses nothing. */
function RehydratedApp({
  services,
  store,
}: Props & {store: AppStore}): ReactElement {
  useEffect(
    () => startObservers(store, services, createExternalScoreboard(store)),
    [services, store],
  );
  return (
    <ErrorBoundary renderFallback={retry => <Recovery onRetry={retry} />}>
      <TapBlocker>
        <PaperProvider theme={paperTheme}>
          <OverlayHost>
            <ConfirmationHost>
              <Navigator />
            </ConfirmationHost>
          </OverlayHost>
        </PaperProvider>
      </TapBlocker>
    </ErrorBoundary>
  );
}

export function App({services}: Props): ReactElement {
  const [{store, persistor}] = useState(() => createAppStore(services.storage));
  return (
    <GestureHandlerRootView style={commonStyles.screen}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Provider store={store}>
          <PersistGate persistor={persistor} loading={<Loading />}>
            <RehydratedApp services={services} store={store} />
          </PersistGate>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
