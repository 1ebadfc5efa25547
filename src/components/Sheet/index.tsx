import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {Modal} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {IconButton} from 'components/IconButton';
import {Overlay} from 'components/Overlay';
import {Text} from 'components/Text';
import {useScreenLayout} from 'hooks/useScreenLayout';
import {translate} from 'i18n/translate';
import {commonStyles} from 'theme/commonStyles';
import {colors, spacing} from 'theme/tokens';

import {MAX_SHEET_WIDTH, styles} from './styles';

interface Props {
  title: string;
  subtitle?: string;
  /** Buttons that stay below the scrolling `children`. */
  footer?: ReactNode;
  onClose(): void;
  children: ReactNode;
}

/** A bottom sheet on a phone, and a centered panel on a tablet. */
export function Sheet({
  title,
  subtitle,
  footer,
  onClose,
  children,
}: Props): ReactElement {
  const {isTablet, width} = useScreenLayout();
  const insets = useSafeAreaInsets();
  const frame = {
    paddingBottom: isTablet ? spacing.md : Math.max(insets.bottom, spacing.md),
    width: Math.min(width, MAX_SHEET_WIDTH),
  };
  return (
    <Overlay>
      {maxHeight => (
        <Modal
          visible
          onDismiss={onClose}
          overlayAccessibilityLabel={translate('common.dismiss')}
          style={!isTablet && styles.bottomPlacement}
          contentContainerStyle={styles.surface}>
          <View
            style={[
              styles.sheet,
              !isTablet && styles.bottomSheet,
              frame,
              {maxHeight},
            ]}>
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
              contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
            {footer}
          </View>
        </Modal>
      )}
    </Overlay>
  );
}
