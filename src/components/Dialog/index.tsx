import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {Dialog as PaperDialog} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Button, type ButtonProps} from 'components/Button';
import {Overlay} from 'components/Overlay';
import {Text} from 'components/Text';
import {useMeasuredSize} from 'hooks/useMeasuredSize';
import {useScreenLayout} from 'hooks/useScreenLayout';
import {translate} from 'i18n/translate';
import {spacing} from 'theme/tokens';

import {MAX_DIALOG_WIDTH, styles} from './styles';

export type DialogAction = Pick<ButtonProps, 'label' | 'onPress'>;

interface Props {
  title: string;
  message?: string;
  /** The preferred action first. The cancel button is added after them. */
  actions: DialogAction[];
  cancelLabel?: string;
  onCancel(): void;
  children?: ReactNode;
}

export function Dialog({
  title,
  message,
  actions,
  cancelLabel = translate('common.cancel'),
  onCancel,
  children,
}: Props): ReactElement {
  const screen = useScreenLayout();
  const width = Math.min(screen.width - 2 * spacing.md, MAX_DIALOG_WIDTH);
  const [overlaySize, handleLayout] = useMeasuredSize();
  const insets = useSafeAreaInsets();
  const maxHeight =
    (overlaySize.height || screen.height) - insets.top - insets.bottom;
  const isOneRow = actions.length === 1;
  return (
    <Overlay onLayout={handleLayout}>
      <PaperDialog visible onDismiss={onCancel} style={styles.dialog}>
        <View style={[styles.body, {maxHeight, width}]}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {message !== undefined && (
              <Text variant="paragraph">{message}</Text>
            )}
            {children}
            <View style={[styles.actions, isOneRow && styles.actionRow]}>
              {[...actions, {label: cancelLabel, onPress: onCancel}].map(
                (action, index) => (
                  <Button
                    key={action.label}
                    {...action}
                    variant={index === 0 ? 'primary' : 'neutral'}
                    style={isOneRow && styles.rowButton}
                  />
                ),
              )}
            </View>
          </ScrollView>
        </View>
      </PaperDialog>
    </Overlay>
  );
}
