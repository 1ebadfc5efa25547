import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Touchable} from 'components/Touchable';
import type {Lane} from 'domain/types';
import {useLaneClock} from 'hooks/useClock';
import {describeLaneForSpeech} from 'i18n/describeLane';
import {commonStyles} from 'theme/commonStyles';
import {laneColors} from 'theme/tokens';

import type {LaneGridLayout} from '../laneGridLayout';
import {PanelContent} from './PanelContent';
import {RowContent} from './RowContent';
import {styles} from './styles';

interface Props {
  lane: Lane;
  shape: LaneGridLayout['cardShape'];
  onPress(): void;
}

export function LaneCard({lane, shape, onPress}: Props): ReactElement {
  const clock = useLaneClock(lane, 'step');
  const Content = shape === 'panel' ? PanelContent : RowContent;
  return (
    <Touchable
      aria-label={describeLaneForSpeech(lane, clock)}
      onPress={onPress}
      style={[commonStyles.card, styles.card]}>
      <View
        style={[styles.colorBar, {backgroundColor: laneColors[lane.color]}]}
      />
      <Content lane={lane} clock={clock} />
    </Touchable>
  );
}
