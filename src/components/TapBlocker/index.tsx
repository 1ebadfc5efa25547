import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
} from 'react';
import {StyleSheet, View} from 'react-native';

import {useDoubleTapLock} from 'hooks/useDoubleTapLock';

const BlockTapsContext = createContext<() => void>(() => {
  throw new Error('useBlockTaps must be called inside TapBlocker');
});

/**
 * Returns a function to call when a screen or overlay appears or disappears, so
 * that the second half of a double tap cannot press what is now under the finger.
 */
export function useBlockTaps(): () => void {
  return useContext(BlockTapsContext);
}

export function TapBlocker({children}: {children: ReactNode}): ReactElement {
  const [isLocked, acquireLock] = useDoubleTapLock();
  return (
    <BlockTapsContext value={acquireLock}>
      {children}
      {isLocked && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </BlockTapsContext>
  );
}
