import {memo, type ReactElement} from 'react';
import {View} from 'react-native';

import {Icon} from 'components/Icon';
import {SetSummary} from 'components/SetSummary';
import {type ScrollRef, SortableList} from 'components/SortableList';
import {DragHandle} from 'components/SortableList/DragHandle';
import {Touchable} from 'components/Touchable';
import {editDraft} from 'data/thunks/draftThunks';
import {moveSet} from 'domain/blockEdits';
import type {LaneColor, SwimSet} from 'domain/types';
import {useAppDispatch} from 'hooks/useStore';
import {describeSet, describeSetWithTiming} from 'i18n/describePractice';
import {useAppNavigation} from 'scenes/routes';
import {commonStyles} from 'theme/commonStyles';
import {colors} from 'theme/tokens';

import {styles} from './styles';

interface Props {
  blockId: string;
  sets: SwimSet[];
  color: LaneColor;
  scrollRef: ScrollRef;
}

/** Memoized, so that typing the block's rounds does not render its sets. */
export const SetList = memo(function SetList({
  blockId,
  sets,
  color,
  scrollRef,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();

  function handleMove(setId: string, toIndex: number): void {
    dispatch(editDraft(blocks => moveSet(blocks, blockId, setId, toIndex)));
  }

  function renderSet({
    item: set,
    index,
  }: {
    item: SwimSet;
    index: number;
  }): ReactElement {
    return (
      <View style={[styles.row, commonStyles.divider]}>
        <DragHandle
          itemLabel={describeSet(set)}
          onMoveBy={offset => handleMove(set.id, index + offset)}
        />
        <Touchable
          aria-label={describeSetWithTiming(set)}
          onPress={() =>
            navigation.navigate('SetEditor', {blockId, setId: set.id, color})
          }
          style={[commonStyles.row, styles.set]}>
          <SetSummary set={set} color={color} />
          <Icon name="chevron-right" size={20} color={colors.textSecondary} />
        </Touchable>
      </View>
    );
  }

  return (
    <SortableList
      items={sets}
      renderItem={renderSet}
      onMove={handleMove}
      scrollRef={scrollRef}
    />
  );
});
