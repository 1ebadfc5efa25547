import type {ReactElement} from 'react';
import {Text, View} from 'react-native';

import {DigitLine} from 'components/DigitLine';
import {Logo} from 'components/Logo';
import {TimeOfDay} from 'components/TimeOfDay';
import {selectLanes} from 'data/selectors';
import type {Lane} from 'domain/types';
import {useMeasuredSize} from 'hooks/useMeasuredSize';
import {useAppSelector} from 'hooks/useStore';
import {translate} from 'i18n/translate';
import {fitFontSize, type Size} from 'theme/clockMetrics';
import {commonStyles} from 'theme/commonStyles';
import {colors} from 'theme/tokens';

import {getBoardLayout, getCellFrame} from './boardLayout';
import {styles} from './styles';
import {Tile} from './Tile';
import {getBoardLanes} from './tileContent';

function EmptyBoard({size}: {size: Size}): ReactElement {
  const shortSide = Math.min(size.width, size.height);
  return (
    <View style={[styles.empty, {gap: shortSide * 0.03}]}>
      <Logo size={shortSide * 0.36} />
      <Text
        allowFontScaling={false}
        style={[styles.emptyTitle, {fontSize: shortSide * 0.08}]}>
        {translate('scoreboard.emptyTitle')}
      </Text>
      <Text
        allowFontScaling={false}
        style={[styles.emptyMessage, {fontSize: shortSide * 0.045}]}>
        {translate('scoreboard.emptyMessage')}
      </Text>
    </View>
  );
}

function TileGrid({lanes, size}: {lanes: Lane[]; size: Size}): ReactElement {
  const layout = getBoardLayout(size, lanes.length);
  const hasSpareCell = layout.columnCount * layout.rowCount > lanes.length;
  return (
    <>
      {lanes.map((lane, index) => (
        <View key={lane.id} style={[styles.cell, getCellFrame(layout, index)]}>
          <Tile
            lane={lane}
            scale={layout.scale}
            hasRoomForNote={layout.hasRoomForNote}
          />
        </View>
      ))}
      {hasSpareCell && (
        <View style={[styles.cell, getCellFrame(layout, lanes.length)]}>
          <DigitLine
            fontSize={fitFontSize('00:00:00', layout.tile) * 0.82}
            color={colors.textSecondary}>
            <TimeOfDay />
          </DigitLine>
        </View>
      )}
    </>
  );
}

/** Sizes itself from its own layout, so it works on the device and on an external display. */
export function Board(): ReactElement {
  const lanes = getBoardLanes(useAppSelector(selectLanes));
  const [size, handleLayout] = useMeasuredSize();
  const content =
    lanes.length > 0 ? (
      <TileGrid lanes={lanes} size={size} />
    ) : (
      <EmptyBoard size={size} />
    );
  return (
    <View
      testID="scoreboard"
      onLayout={handleLayout}
      style={commonStyles.screen}>
      {size.height > 0 && content}
    </View>
  );
}
