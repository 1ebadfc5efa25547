import {type ComponentType, type ReactElement, useEffect} from 'react';
import {View} from 'react-native';
import {Provider} from 'react-redux';

import {ErrorBoundary} from 'components/ErrorBoundary';
import type {AppStore} from 'data/store';
import {commonStyles} from 'theme/commonStyles';

import {Board} from './Board';

const RETRY_DELAY_MS = 2000;

/** The display has no controls, so it recovers from a render error by itself. */
function BlankUntilRetry({retry}: {retry(): void}): ReactElement {
  useEffect(() => {
    const timeout = setTimeout(retry, RETRY_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [retry]);
  return <View style={commonStyles.screen} />;
}

/** The root component for an external display: the board on `store`, with no controls. */
export function createExternalScoreboard(store: AppStore): ComponentType {
  return function ExternalScoreboard(): ReactElement {
    return (
      <Provider store={store}>
        <ErrorBoundary
          renderFallback={retry => <BlankUntilRetry retry={retry} />}>
          <Board />
        </ErrorBoundary>
      </Provider>
    );
  };
}
