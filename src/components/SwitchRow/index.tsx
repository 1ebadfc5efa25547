import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';

import {Icon, type IconName} from 'components/Icon';
import {ListRow} from 'components/ListRow';
import {colors} from 'theme/tokens';

import {styles} from './styles';

interface Props {
  title: string;
  subtitle: string;
  icon: IconName;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** A list row that is one switch from edge to edge. */
export function SwitchRow({
  title,
  subtitle,
  icon,
  isOn,
  onChange,
}: Props): ReactElement {
  const transition = {
    transitionProperty: 'transform',
    transitionDuration: useReducedMotion() ? 0 : 120,
  } as const;
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      title={title}
      subtitle={subtitle}
      leading={<Icon name={icon} color={colors.textSecondary} />}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View
            style={[styles.thumb, isOn && styles.thumbOn, transition]}
          />
        </View>
      }
      onPress={() => onChange(!isOn)}
    />
  );
}
