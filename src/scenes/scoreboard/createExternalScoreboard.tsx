import type {ComponentType, ReactElement} from 'react';
import {View} from 'react-native';
import {Provider} from 'react-redux';

import {ErrorBoundary} from 'components/ErrorBoundary';
import type {AppStore} from 'data/store';
import {commonStyles} from 'theme/commonStyles';

import {Board} from './Board';

/** The root component for an external display: the board on `store`, with no controls. */
export function createExternalScoreboard(store: AppStore): ComponentType {
  return function ExternalScoreboard(): ReactElement {
    return (
      <Provider store={store}>
        <ErrorBoundary
          renderFallback={() => <View style={commonStyles.screen} />}>
          <Board />
        </ErrorBoundary>
      </Provider>
    );
  };
}
