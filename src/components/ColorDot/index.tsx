import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {LaneColor} from 'domain/types';
import {laneColors} from 'theme/tokens';

import {styles} from './styles';

export function ColorDot({color}: {color: LaneColor}): ReactElement {
  return <View style={[styles.dot, {backgroundColor: laneColors[color]}]} />;
}
