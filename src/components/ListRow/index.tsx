import type {ReactElement, ReactNode} from 'react';
import {type AccessibilityProps, View} from 'react-native';

import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useScreenLayout} from 'hooks/useScreenLayout';
import {commonStyles} from 'theme/commonStyles';

import {styles} from './styles';

/** With less room than this for the text, `trailing` wraps below it. */
const MIN_TEXT_WIDTH = 90;

interface Props extends AccessibilityProps {
  title: string;
  titleColor?: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  disabled?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  disabled,
  onPress,
  ...accessibilityProps
}: Props): ReactElement {
  const {fontScale} = useScreenLayout();
  const content = (
    <>
      {leading && <View style={styles.leading}>{leading}</View>}
      <View style={[commonStyles.fill, {minWidth: MIN_TEXT_WIDTH * fontScale}]}>
        <Text variant="strong" color={titleColor}>
          {title}
        </Text>
        {Boolean(subtitle) && <Text variant="caption">{subtitle}</Text>}
      </View>
      {trailing}
    </>
  );
  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={subtitle}
      {...accessibilityProps}
      disabled={disabled}
      onPress={onPress}
      style={[styles.row, disabled && commonStyles.disabled]}>
      {content}
    </Touchable>
  );
}
