import {v4 as createId} from 'uuid';

import {selectDraftBlocks} from 'data/selectors';
import {checkDraftEdit, editDraft} from 'data/thunks/draftThunks';
import {
  changeRounds,
  copyBlock,
  deleteBlock,
  insertBlock,
  insertSet,
  moveBlock,
} from 'domain/blockEdits';
import {createSwimSet} from 'domain/swimSet';
import type {Block, LaneColor} from 'domain/types';
import {useAppDispatch, useAppSelector} from 'hooks/useStore';
import {useAppNavigation} from 'scenes/routes';

interface BlockViewModel {
  isOnlyBlock: boolean;
  changeRounds(rounds: number): void;
  moveBlock(toIndex: number): void;
  duplicateBlock(): void;
  deleteBlock(): void;
  addSet(): void;
}

export function useBlockViewModel(
  block: Block,
  color: LaneColor,
): BlockViewModel {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isOnlyBlock = useAppSelector(
    state => selectDraftBlocks(state).length === 1,
  );
  const blockId = block.id;

  return {
    isOnlyBlock,
    changeRounds: rounds =>
      dispatch(editDraft(blocks => changeRounds(blocks, blockId, rounds))),
    moveBlock: toIndex =>
      dispatch(editDraft(blocks => moveBlock(blocks, blockId, toIndex))),
    duplicateBlock: () =>
      dispatch(
        editDraft(blocks =>
          insertBlock(blocks, copyBlock(block, createId), blockId),
        ),
      ),
    deleteBlock: () =>
      dispatch(editDraft(blocks => deleteBlock(blocks, blockId))),
    addSet() {
      const set = createSwimSet(createId());
      if (dispatch(checkDraftEdit(blocks => insertSet(blocks, blockId, set)))) {
        navigation.navigate('SetEditor', {blockId, setId: set.id, color});
      }
    },
  };
}
