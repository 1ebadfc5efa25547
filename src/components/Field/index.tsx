import type {ReactElement, ReactNode} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';

import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {commonStyles} from 'theme/commonStyles';
import {colors} from 'theme/tokens';

import {styles} from './styles';

interface Props {
  label?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A control or a card, with its label above and its error below. */
export function Field({label, error, style, children}: Props): ReactElement {
  return (
    <View style={[styles.field, style]}>
      {label !== undefined && (
        <Text variant="overline" style={styles.label}>
          {label}
        </Text>
      )}
      {children}
      {error !== undefined && (
        <View style={styles.error}>
          <Icon name="alert-circle" size={17} color={colors.danger} />
          <Text
            role="alert"
            aria-live="polite"
            variant="caption"
            color={colors.danger}
            style={commonStyles.fill}>
            {error}
          </Text>
        </View>
      )}
    </View>
  );
}
