import {renderHook} from '@testing-library/react-native';
import {SafeAreaFrameContext} from 'react-native-safe-area-context';

import {useScreenLayout} from './useScreenLayout';

test.each([
  [360, 740, true],
  [844, 390, true],
  [390, 844, false],
  [1024, 768, false],
])('isShort on %i × %i is %s', (width, height, isShort) => {
  const {result} = renderHook(useScreenLayout, {
    wrapper: ({children}) => (
      <SafeAreaFrameContext value={{x: 0, y: 0, width, height}}>
        {children}
      </SafeAreaFrameContext>
    ),
  });

  expect(result.current.isShort).toBe(isShort);
});
