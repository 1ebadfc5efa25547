import {memo, type ReactElement, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {primaryGradient} from 'theme/tokens';

export const PrimaryGradient = memo(function PrimaryGradient(): ReactElement {
  const gradientId = useId();
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0.4" x2="1" y2="0.6">
            <Stop offset="0" stopColor={primaryGradient[0]} />
            <Stop offset="0.55" stopColor={primaryGradient[1]} />
            <Stop offset="1" stopColor={primaryGradient[2]} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});
