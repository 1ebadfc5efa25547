import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';

import {LaneOutline} from 'components/LaneOutline';
import type {Lane} from 'domain/types';
import {useScreenLayout} from 'hooks/useScreenLayout';
import {spacing} from 'theme/tokens';

import {LaneCard} from './LaneCard';
import {getLaneGridLayout} from './laneGridLayout';
import {styles} from './styles';

interface Props {
  lanes: Lane[];
  onOpenLane(laneId: string): void;
}

export function LaneGrid({lanes, onOpenLane}: Props): ReactElement {
  const screen = useScreenLayout();
  const {columnCount, cardShape} = getLaneGridLayout(lanes.length, screen);
  const gap = screen.isTablet ? spacing.md : spacing.sm;
  const rows = Array.from(
    {length: Math.ceil(lanes.length / columnCount)},
    (_, rowIndex) =>
      lanes.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
  const hasRoomForOutline = lanes.length === 1 && !screen.isLandscape;
  const minHeight = hasRoomForOutline ? screen.height * 0.45 : undefined;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.grid, {gap}]}>
      {rows.map((rowLanes, rowIndex) => (
        <View key={rowIndex} style={[styles.gridRow, {gap, minHeight}]}>
          {rowLanes.map(lane => (
            <LaneCard
              key={lane.id}
              lane={lane}
              shape={cardShape}
              onPress={() => onOpenLane(lane.id)}
            />
          ))}
        </View>
      ))}
      {hasRoomForOutline && <LaneOutline lane={lanes[0]} />}
    </ScrollView>
  );
}
