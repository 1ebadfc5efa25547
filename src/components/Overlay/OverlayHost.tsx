import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  useState,
} from 'react';
import {View} from 'react-native';

import {commonStyles} from 'theme/commonStyles';

export const OverlayCountContext = createContext<
  Dispatch<SetStateAction<number>>
>(() => {
  throw new Error('Overlay must be rendered inside OverlayHost');
});

/** Hides `children` from screen readers while any `Overlay` is open. */
export function OverlayHost({children}: {children: ReactNode}): ReactElement {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <OverlayCountContext value={setOverlayCount}>
      <View
        aria-hidden={overlayCount > 0}
        collapsable={false}
        style={commonStyles.fill}>
        {children}
      </View>
    </OverlayCountContext>
  );
}
