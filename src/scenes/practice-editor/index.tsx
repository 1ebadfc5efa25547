import {type ReactElement, useCallback, useState} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedRef} from 'react-native-reanimated';

import {Button} from 'components/Button';
import {FormFooter} from 'components/FormFooter';
import {Header} from 'components/Header';
import {MenuButton, type MenuItem} from 'components/MenuButton';
import {SortableList} from 'components/SortableList';
import {Text} from 'components/Text';
import type {Block} from 'domain/types';
import {useScreenLayout} from 'hooks/useScreenLayout';
import {describeDuration, describeRepCount} from 'i18n/describePractice';
import {translate} from 'i18n/translate';
import {SceneFrame} from 'scenes/shared/SceneFrame';
import {colors} from 'theme/tokens';

import {AdjustIntervalsSheet} from './AdjustIntervalsSheet';
import {BlockCard} from './BlockCard';
import {ColorField, NameField} from './fields';
import {styles} from './styles';
import {useMountedBlocks} from './useMountedBlocks';
import {usePracticeEditorViewModel} from './usePracticeEditorViewModel';

export function PracticeEditor(): ReactElement {
  const viewModel = usePracticeEditorViewModel();
  const {blocks, color, control} = viewModel;
  const {isLandscape, isShort} = useScreenLayout();
  const {mountedBlocks, handleScroll} = useMountedBlocks(blocks);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [isAdjustOpen, setIsAdjustOpen] = useState(false);

  const renderBlock = useCallback(
    ({item, index}: {item: Block; index: number}) => (
      <BlockCard
        block={item}
        blockIdx={index}
        color={color}
        control={control}
        scrollRef={scrollRef}
      />
    ),
    [color, control, scrollRef],
  );
  const menuItems: MenuItem[] = [
    {
      label: translate('editor.adjustIntervals'),
      icon: 'plus-minus-variant',
      onPress: () => setIsAdjustOpen(true),
    },
    {
      label: translate('workout.title'),
      icon: 'text-box-edit-outline',
      onPress: viewModel.openTypeWorkout,
    },
  ];
  const identityFields = (
    <>
      <NameField control={control} defaultName={viewModel.defaultName} />
      <ColorField control={control} />
    </>
  );
  const totals = (
    <View style={styles.totals}>
      <Text color={colors.textSecondary}>{describeRepCount(blocks)}</Text>
      <Text>{translate('lane.total', {time: describeDuration(blocks)})}</Text>
    </View>
  );

  return (
    <SceneFrame
      sidePane={isLandscape && identityFields}
      header={
        <Header
          title={translate(
            viewModel.isNewLane ? 'editor.newLaneTitle' : 'editor.title',
          )}
          onBack={viewModel.goBack}
          action={
            <MenuButton
              title={translate('editor.practice')}
              items={menuItems}
            />
          }
        />
      }
      footer={
        <>
          {!isShort && totals}
          <FormFooter
            onSubmit={viewModel.savePractice}
            onCancel={viewModel.goBack}
          />
        </>
      }>
      <Animated.ScrollView
        ref={scrollRef}
        onScroll={handleScroll}
        scrollEventThrottle={16}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        {!isLandscape && identityFields}
        <SortableList
          items={mountedBlocks}
          renderItem={renderBlock}
          onMove={viewModel.moveBlock}
          scrollRef={scrollRef}
          gap={10}
        />
        {mountedBlocks.length === blocks.length && (
          <Button
            variant="dashed"
            icon="plus"
            label={translate('editor.addBlock')}
            onPress={viewModel.addBlock}
          />
        )}
        {isShort && totals}
      </Animated.ScrollView>
      {isAdjustOpen && (
        <AdjustIntervalsSheet
          color={color}
          onClose={() => setIsAdjustOpen(false)}
        />
      )}
    </SceneFrame>
  );
}
