import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {MAX_BAR_FONT_SCALE} from 'theme/typography';

import {styles, TONES} from './styles';

export interface BadgeProps {
  label: string;
  icon: IconName;
  tone: keyof typeof TONES;
}

export function Badge({label, icon, tone}: BadgeProps): ReactElement {
  const {color, backgroundColor} = TONES[tone];
  return (
    <View style={[styles.badge, {backgroundColor}]}>
      <Icon name={icon} size={14} color={color} />
      <Text
        color={color}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.label}>
        {label}
      </Text>
    </View>
  );
}
