import type {ReactElement} from 'react';
import Svg, {Circle, Line, Path} from 'react-native-svg';

import {colors, laneColors} from 'theme/tokens';

/** Below this size the tick marks are dropped and the strokes are thicker. */
const MIN_DETAILED_SIZE = 64;
const TICK_ANGLES = Array.from({length: 31}, (_, index) => index * 6 - 90);
const WATER_PATH =
  'M9.3 71.5C14 68 19 67 24 68S35 74 41 73S54 67 61 67S73 74 81 73.5Q86 73 90.7 71.5A46 46 0 0 1 9.3 71.5Z';

export function Logo({size}: {size: number}): ReactElement {
  const isDetailed = size >= MIN_DETAILED_SIZE;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Circle cx={50} cy={50} r={46.5} fill={colors.card} />
      {isDetailed &&
        TICK_ANGLES.map(angle => {
          const isMajor = angle % 30 === 0;
          return (
            <Line
              key={angle}
              x1={50}
              y1={9}
              x2={50}
              y2={isMajor ? 17 : 12}
              stroke={isMajor ? colors.text : colors.textSecondary}
              strokeWidth={isMajor ? 2.4 : 0.8}
              strokeLinecap="round"
              transform={`rotate(${angle} 50 50)`}
            />
          );
        })}
      <Path d={WATER_PATH} fill={laneColors.cyan} />
      <Circle
        cx={50}
        cy={50}
        r={46.5}
        fill="none"
        stroke={colors.text}
        strokeWidth={isDetailed ? 3 : 7}
      />
      <Line
        x1={50}
        y1={50}
        x2={50}
        y2={isDetailed ? 11 : 17}
        stroke={colors.logoHand}
        strokeWidth={isDetailed ? 4.4 : 9}
        strokeLinecap="round"
      />
      <Circle cx={50} cy={50} r={isDetailed ? 6 : 10} fill={colors.logoHand} />
    </Svg>
  );
}
