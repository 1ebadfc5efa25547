import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

import type {Size} from 'theme/clockMetrics';

/** The size of the view that receives the returned `onLayout`; zero before layout. */
export function useMeasuredSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>({width: 0, height: 0});
  const handleLayout = useCallback(
    ({nativeEvent: {layout}}: LayoutChangeEvent) => {
      // A hidden screen reports zero; keeping the last size avoids a jump on return.
      if (layout.width > 0) {
        setSize({width: layout.width, height: layout.height});
      }
    },
    [],
  );
  return [size, handleLayout];
}
