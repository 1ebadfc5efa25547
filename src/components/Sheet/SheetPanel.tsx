import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Modal} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import {useScreenLayout} from 'hooks/useScreenLayout';
import {translate} from 'i18n/translate';
import {commonStyles} from 'theme/commonStyles';
import {colors, spacing} from 'theme/tokens';

import {styles} from './styles';

export interface SheetProps {
  title: string;
  subtitle?: string;
  /** Buttons that stay below the scrolling `children`. */
  footer?: ReactNode;
  onClose(): void;
  children: ReactNode;
}

/**
 * The content of an `Overlay`: a bottom sheet on a phone, and a centered panel
 * on a tablet. Paper's Modal supplies only the backdrop and Android's back button:
 * its content is a live region, which would announce each second of a countdown.
 */
export function SheetPanel({
  title,
  subtitle,
  footer,
  onClose,
  children,
}: SheetProps): ReactElement {
  const {isTablet} = useScreenLayout();
  const insets = useSafeAreaInsets();
  const bottomSheetStyle = [
    styles.bottomSheet,
    {paddingBottom: Math.max(insets.bottom, spacing.md)},
  ];

  return (
    <View
      onAccessibilityEscape={onClose}
      style={[
        styles.layer,
        isTablet && styles.centeredLayer,
        {paddingTop: insets.top + spacing.lg},
      ]}>
      <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill}>
        <Modal visible onDismiss={onClose}>
          {null}
        </Modal>
      </View>
      <View style={[styles.sheet, !isTablet && bottomSheetStyle]}>
        <View style={styles.header}>
          <View style={commonStyles.fill}>
            <Text role="heading" variant="title" numberOfLines={2}>
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text variant="caption" numberOfLines={2}>
                {subtitle}
              </Text>
            )}
          </View>
          <IconButton
            icon="close"
            color={colors.textSecondary}
            label={translate('common.close')}
            onPress={onClose}
          />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.scroll}
          contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer}
      </View>
    </View>
  );
}
