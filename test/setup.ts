import fc from 'fast-check';

import {START_MS} from './builders';

jest.mock('react-native-localize', () =>
  jest.requireActual('react-native-localize/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

fc.configureGlobal({seed: 20270109, numRuns: 200});

beforeEach(() => {
  jest.useFakeTimers({
    now: START_MS,
    doNotFake: ['nextTick', 'queueMicrotask'],
  });
});
