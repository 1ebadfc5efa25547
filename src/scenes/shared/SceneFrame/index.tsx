import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useIsKeyboardVisible} from 'hooks/useIsKeyboardVisible';
import {useScreenLayout} from 'hooks/useScreenLayout';
import {commonStyles} from 'theme/commonStyles';
import {spacing} from 'theme/tokens';

import {NoticeBar} from './NoticeBar';
import {StorageWarning} from './StorageWarning';
import {styles} from './styles';

interface Props {
  header: ReactNode;
  /** Stays above the keyboard, and is never covered by a notice. */
  footer?: ReactNode;
  /** Uses the whole screen instead of a column of readable width. */
  isFullWidth?: boolean;
  /** For landscape: a column beside `children`, which also takes the footer. */
  sidePane?: ReactNode;
  children: ReactNode;
}

export function SceneFrame({
  header,
  footer,
  isFullWidth = false,
  sidePane,
  children,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const {isLandscape, isShort} = useScreenLayout();
  // A phone's landscape keyboard leaves room only for a field and the footer.
  const isHeaderHidden = useIsKeyboardVisible() && isLandscape && isShort;
  const padding = {
    paddingTop: Math.max(insets.top, spacing.xs) + spacing.xs,
    paddingBottom: Math.max(insets.bottom, spacing.md),
    paddingLeft: Math.max(insets.left, spacing.md),
    paddingRight: Math.max(insets.right, spacing.md),
  };
  // The keyboard covers the bottom inset, so that inset is not added to its height.
  const keyboardOffset = spacing.sm - padding.paddingBottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={keyboardOffset}
      style={commonStyles.screen}>
      <View style={[commonStyles.fill, padding]}>
        <View
          style={[
            styles.column,
            !isFullWidth && !sidePane && styles.readableColumn,
          ]}>
          {!isHeaderHidden && header}
          <StorageWarning />
          <View style={styles.panes}>
            {sidePane && (
              <View style={styles.sidePane}>
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  contentContainerStyle={styles.sideContent}>
                  {sidePane}
                </ScrollView>
                {footer}
              </View>
            )}
            <View style={commonStyles.fill}>
              {children}
              <NoticeBar />
            </View>
          </View>
          {!sidePane && footer}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}
