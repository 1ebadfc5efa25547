import {type ReactElement, useMemo} from 'react';
import {Text, View} from 'react-native';

import {ClockFace} from 'components/ClockFace';
import {SegmentBar} from 'components/SegmentBar';
import {getStepProgress} from 'domain/progress';
import type {Lane} from 'domain/types';
import {useLaneClock} from 'hooks/useClock';
import {describeLaneForSpeech} from 'i18n/describeLane';
import {getClockColor} from 'theme/clockColor';
import {shrinkForLength} from 'theme/textFit';
import {colors, laneColors} from 'theme/tokens';

import {TILE} from './boardLayout';
import {createTileStyles} from './styles';
import {getTileContent} from './tileContent';
import {useIsStepUnderway} from './useIsStepUnderway';

const ONE_LINE = {allowFontScaling: false, numberOfLines: 1};

const MIN_HEADER_SCALE = 0.62;
const ONE_LINE_NOTE_LENGTH = 30;

interface Props {
  lane: Lane;
  scale: number;
  hasRoomForNote: boolean;
}

export function Tile({lane, scale, hasRoomForNote}: Props): ReactElement {
  const clock = useLaneClock(lane, 'second');
  const styles = useMemo(() => createTileStyles(scale), [scale]);
  const {
    signal,
    status,
    activity,
    rep = '',
    note = '',
  } = getTileContent(lane, clock, useIsStepUnderway(clock));
  const isFilled = signal === 'sendOff';
  const frameColor =
    signal === 'warning' ? colors.text : laneColors[lane.color];
  const clockColor = isFilled
    ? colors.screen
    : getClockColor(lane.color, clock);
  const textStyle = {color: isFilled ? colors.screen : colors.text};
  // By the name alone, so that a change of state does not resize it.
  const headerScale = Math.max(
    shrinkForLength(lane.name, scale, 10),
    scale * MIN_HEADER_SCALE,
  );
  const setRowScale = shrinkForLength(activity + rep, scale, 22);
  const noteFontSize = (note.length > ONE_LINE_NOTE_LENGTH ? 24 : 34) * scale;
  return (
    <View
      accessible
      role="timer"
      aria-label={describeLaneForSpeech(lane, clock)}
      style={[
        styles.tile,
        {borderColor: frameColor},
        signal === 'warning' && styles.warningTile,
        isFilled && {backgroundColor: frameColor},
      ]}>
      <View style={[styles.header, {backgroundColor: frameColor}]}>
        <Text {...ONE_LINE} style={[styles.name, {fontSize: 50 * headerScale}]}>
          {lane.name}
        </Text>
        <Text
          {...ONE_LINE}
          style={[
            styles.status,
            {fontSize: Math.max(32 * headerScale, 24 * scale)},
          ]}>
          {status}
        </Text>
      </View>
      <ClockFace
        clock={clock}
        color={clockColor}
        dimsWhenStopped={false}
        style={styles.clock}
      />
      {hasRoomForNote && note !== '' && (
        <View style={styles.noteBox}>
          <Text
            allowFontScaling={false}
            numberOfLines={2}
            style={[styles.note, textStyle, {fontSize: noteFontSize}]}>
            {note}
          </Text>
        </View>
      )}
      <View style={styles.footer}>
        <View style={styles.setRow}>
          <Text
            {...ONE_LINE}

            style={[styles.activity, textStyle, {fontSize: 41 * setRowScale}]}>
            {activity}
          </Text>
          <Text
            {...ONE_LINE}
            style={[styles.rep, textStyle, {fontSize: 55 * setRowScale}]}>
            {rep}
          </Text>
        </View>
        <SegmentBar
          progress={getStepProgress(clock)}
          color={clockColor}
          unlitColor={isFilled ? colors.unlitSegmentOnLane : undefined}
          height={TILE.bar * scale}
        />
      </View>
    </View>
  );
}
