import {
  type ReactElement,
  type ReactNode,
  useContext,
  useLayoutEffect,
} from 'react';
import {Keyboard, KeyboardAvoidingView, View} from 'react-native';
import {Portal} from 'react-native-paper';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import {useMeasuredSize} from 'hooks/useMeasuredSize';
import {commonStyles} from 'theme/commonStyles';
import {spacing} from 'theme/tokens';

import {OverlayCountContext} from './OverlayHost';

interface Props {
  /** `maxHeight` is the space between the status bar and the keyboard. */
  children(maxHeight: number): ReactNode;
}

/** Shows a Paper modal above every screen. */
export function Overlay({children}: Props): ReactElement {
  const setOverlayCount = useContext(OverlayCountContext);
  const [size, handleLayout] = useMeasuredSize();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();

  useLayoutEffect(() => {
    Keyboard.dismiss();
    setOverlayCount(count => count + 1);
    return () => setOverlayCount(count => count - 1);
  }, [setOverlayCount]);

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={commonStyles.fill}>
        <View role="dialog" onLayout={handleLayout} style={commonStyles.fill}>
          {children((size.height || frame.height) - insets.top - spacing.lg)}
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}
