import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';

import {Icon, type IconName} from 'components/Icon';
import {Logo} from 'components/Logo';
import {Text} from 'components/Text';
import {useScreenLayout} from 'hooks/useScreenLayout';
import {commonStyles} from 'theme/commonStyles';
import {colors} from 'theme/tokens';

import {styles} from './styles';

interface Props {
  title: string;
  message: string;
  /** Shown in place of the logo. */
  icon?: IconName;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon,
  children,
}: Props): ReactElement {
  const {isLandscape, isShort, isTablet} = useScreenLayout();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        isLandscape && isShort && styles.sideBySide,
      ]}>
      {icon ? (
        <View style={styles.iconCircle}>
          <Icon name={icon} size={44} color={colors.textSecondary} />
        </View>
      ) : (
        <View style={styles.logo}>
          <Logo size={isTablet ? 220 : 166} />
        </View>
      )}
      <View style={styles.body}>
        <Text
          role="heading"
          variant={icon ? 'title' : 'display'}
          style={commonStyles.centeredText}>
          {title}
        </Text>
        <Text variant="paragraph" style={commonStyles.centeredText}>
          {message}
        </Text>
        {children && <View style={styles.actions}>{children}</View>}
      </View>
    </ScrollView>
  );
}
