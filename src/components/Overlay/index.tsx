import {
  type ReactElement,
  type ReactNode,
  useContext,
  useLayoutEffect,
} from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  View,
  type ViewProps,
} from 'react-native';
import {Portal} from 'react-native-paper';

import {useBlockTaps} from 'components/TapBlocker';
import {commonStyles} from 'theme/commonStyles';

import {OverlayCountContext} from './OverlayHost';

/**
 * Shows `children` above every screen, in the space that the keyboard leaves.
 * The portal passes props on one render late, so the state of a text field
 * must be inside `children`.
 */
export function Overlay({
  onLayout,
  children,
}: Pick<ViewProps, 'onLayout'> & {children: ReactNode}): ReactElement {
  const blockTaps = useBlockTaps();
  const setOverlayCount = useContext(OverlayCountContext);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    setOverlayCount(count => count + 1);
    return () => setOverlayCount(count => count - 1);
  }, [setOverlayCount]);

  useLayoutEffect(() => {
    blockTaps();
    return blockTaps;
  }, [blockTaps]);

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={commonStyles.fill}>
        <View role="dialog" onLayout={onLayout} style={commonStyles.fill}>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}
