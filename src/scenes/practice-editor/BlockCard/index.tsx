import {memo, type ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'components/Button';
import {Icon} from 'components/Icon';
import {MenuButton, type MenuItem} from 'components/MenuButton';
import {SetSummary} from 'components/SetSummary';
import {type ScrollRef, SortableList} from 'components/SortableList';
import {DragHandle} from 'components/SortableList/DragHandle';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {Block, LaneColor, SwimSet} from 'domain/types';
import {
  describeCompactDuration,
  describeSet,
  describeSetWithTiming,
} from 'i18n/describePractice';
import {translate} from 'i18n/translate';
import {commonStyles} from 'theme/commonStyles';
import {colors} from 'theme/tokens';

import type {PracticeFormControl} from '../practiceForm';
import {RoundsField} from './RoundsField';
import {styles} from './styles';
import {useBlockViewModel} from './useBlockViewModel';

interface Props {
  block: Block;
  blockIdx: number;
  color: LaneColor;
  control: PracticeFormControl;
  scrollRef: ScrollRef;
}

export const BlockCard = memo(function BlockCard({
  block,
  blockIdx,
  color,
  control,
  scrollRef,
}: Props): ReactElement {
  const viewModel = useBlockViewModel(block, color);
  const title = translate('lane.block', {number: blockIdx + 1});
  const menuItems: MenuItem[] = [
    {
      label: translate('editor.duplicateBlock'),
      icon: 'content-copy',
      onPress: viewModel.duplicateBlock,
    },
    {
      label: translate('editor.deleteBlock'),
      icon: 'trash-can-outline',
      isDestructive: true,
      disabledReason: viewModel.isOnlyBlock
        ? translate('editor.onlyBlock')
        : undefined,
      onPress: viewModel.deleteBlock,
    },
  ];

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
          onMoveBy={offset => viewModel.moveSet(set.id, index + offset)}
        />
        <Touchable
          aria-label={describeSetWithTiming(set)}
          onPress={() => viewModel.openSet(set.id)}
          style={[commonStyles.row, styles.set]}>
          <SetSummary set={set} color={color} />
          <Icon name="chevron-right" size={20} color={colors.textSecondary} />
        </Touchable>
      </View>
    );
  }

  return (
    <View role="group" aria-label={title} style={commonStyles.card}>
      <View style={styles.header}>
        <View style={styles.titleRow}>
          <DragHandle
            itemLabel={title}
            onMoveBy={offset => viewModel.moveBlock(blockIdx + offset)}
          />
          <View style={styles.title}>
            <Text role="heading" variant="heading" style={styles.titleText}>
              {title}
            </Text>
            <Text variant="caption">{describeCompactDuration([block])}</Text>
          </View>
        </View>
        <RoundsField
          block={block}
          label={translate('editor.roundsLabel', {block: title})}
          control={control}
          onChangeRounds={viewModel.changeRounds}
        />
      </View>
      <SortableList
        items={block.sets}
        renderItem={renderSet}
        onMove={viewModel.moveSet}
        scrollRef={scrollRef}
      />
      <View style={[styles.row, commonStyles.divider]}>
        <Button
          variant="plain"
          layout="compact"
          icon="plus"
          label={translate('editor.addSet')}
          onPress={viewModel.addSet}
          style={styles.addSet}
        />
        <MenuButton
          title={title}
          items={menuItems}
          color={colors.textSecondary}
        />
      </View>
    </View>
  );
});
