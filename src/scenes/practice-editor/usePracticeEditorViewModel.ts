import {useForm, useWatch} from 'react-hook-form';
import {v4 as createId} from 'uuid';

import {
  selectDraftBlocks,
  selectHasEditedBlocks,
  selectLanes,
} from 'data/selectors';
import {editDraft} from 'data/thunks/draftThunks';
import {createBlock, insertBlock, moveBlock} from 'domain/blockEdits';
import {getDefaultLaneName, getFirstUnusedColor} from 'domain/laneList';
import type {Block, LaneColor} from 'domain/types';
import {useAppDispatch, useAppSelector} from 'hooks/useStore';
import {useAppNavigation} from 'scenes/routes';
import {useDiscardGuard} from 'scenes/shared/useDiscardGuard';

import {
  type PracticeForm,
  type PracticeFormControl,
  practiceFormResolver,
} from './practiceForm';
import {useSaveDraft} from './useSaveDraft';

interface PracticeEditorViewModel {
  isNewLane: boolean;
  control: PracticeFormControl;
  /** The name that an empty field falls back to. */
  defaultName: string;
  color: LaneColor;
  blocks: Block[];
  addBlock(): void;
  moveBlock(blockId: string, toIndex: number): void;
  openTypeWorkout(): void;
  savePractice(): void;
  goBack(): void;
}

export function usePracticeEditorViewModel(): PracticeEditorViewModel {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const laneId = useAppSelector(state => state.draft.laneId);
  const lanes = useAppSelector(selectLanes);
  const blocks = useAppSelector(selectDraftBlocks);
  const hasEditedBlocks = useAppSelector(selectHasEditedBlocks);
  const lane = lanes.find(({id}) => id === laneId);
  const otherLanes = lanes.filter(({id}) => id !== laneId);
  const defaultName = getDefaultLaneName(otherLanes);

  const {control, formState, getValues, handleSubmit} = useForm<PracticeForm>({
    defaultValues: {
      name: lane?.name ?? defaultName,
      color: lane?.color ?? getFirstUnusedColor(otherLanes),
      typedRounds: {},
    },
    mode: 'onChange',
    resolver: practiceFormResolver,
  });
  const color = useWatch({control, name: 'color'});
  const {dirtyFields, errors} = formState;
  const releaseDiscardGuard = useDiscardGuard(
    hasEditedBlocks ||
      Boolean(dirtyFields.name || dirtyFields.color || errors.typedRounds),
  );

  const saveDraft = useSaveDraft(() => {
    releaseDiscardGuard();
    navigation.popTo('LaneControl', {laneId});
  });

  return {
    isNewLane: !lane,
    control,
    defaultName,
    color,
    blocks,
    addBlock: () =>
      dispatch(editDraft(draft => insertBlock(draft, createBlock(createId)))),
    moveBlock: (blockId, toIndex) =>
      dispatch(editDraft(draft => moveBlock(draft, blockId, toIndex))),
    openTypeWorkout() {
      const name = getValues('name').trim() || defaultName;
      navigation.navigate('TypeDraftWorkout', {
        name,
        color,
        position: lane?.position ?? lanes.length,
      });
    },
    savePractice: handleSubmit(({name}) =>
      saveDraft({name: name || defaultName, color}),
    ),
    goBack: navigation.goBack,
  };
}
