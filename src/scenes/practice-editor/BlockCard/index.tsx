import {memo, type ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'components/Button';
import {MenuButton, type MenuItem} from 'components/MenuButton';
import type {ScrollRef} from 'components/SortableList';
import {DragHandle} from 'components/SortableList/DragHandle';
import {Text} from 'components/Text';
import type {Block, LaneColor} from 'domain/types';
import {useScreenLayout} from 'hooks/useScreenLayout';
import {describeCompactDuration} from 'i18n/describePractice';
import {translate} from 'i18n/translate';
import {commonStyles} from 'theme/commonStyles';
import {colors} from 'theme/tokens';

import type {PracticeFormControl} from '../practiceForm';
import {RoundsField} from './RoundsField';
import {SetList} from './SetList';
import {styles} from './styles';
import {useBlockViewModel} from './useBlockViewModel';

const MIN_TITLE_WIDTH = 108;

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
  const {fontScale} = useScreenLayout();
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

  return (
    <View role="group" aria-label={title} style={commonStyles.card}>
      <View style={styles.header}>
        <View
          style={[styles.titleRow, {flexBasis: MIN_TITLE_WIDTH * fontScale}]}>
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
      <SetList
        blockId={block.id}
        sets={block.sets}
        color={color}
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
