import type {ReactElement} from 'react';
import {View} from 'react-native';

import {SetSummary} from 'components/SetSummary';
import {Text} from 'components/Text';
import type {Block, LaneColor, SwimSet} from 'domain/types';
import {joinDetails} from 'i18n/formats';
import {translate} from 'i18n/translate';
import {commonStyles} from 'theme/commonStyles';

import {styles} from './styles';

interface Props {
  blocks: Block[];
  color: LaneColor;
  currentSet?: SwimSet;
}

/** Every block and set of a practice, read-only. */
export function PracticeOutline({
  blocks,
  color,
  currentSet,
}: Props): ReactElement {
  return (
    <>
      {blocks.map((block, blockIdx) => (
        <View key={block.id}>
          <Text variant="overline" style={styles.blockTitle}>
            {joinDetails(
              translate('lane.block', {number: blockIdx + 1}),
              translate('lane.rounds', {count: block.rounds}),
            )}
          </Text>
          {block.sets.map(set => (
            <View
              key={set.id}
              accessible
              aria-selected={set === currentSet}
              style={[
                commonStyles.row,
                styles.set,
                set === currentSet && styles.currentSet,
              ]}>
              <SetSummary set={set} color={color} />
            </View>
          ))}
        </View>
      ))}
    </>
  );
}
