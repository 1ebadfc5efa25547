import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {v4 as createId} from 'uuid';

import {selectDraftBlocks} from 'data/selectors';
import {type BlocksEdit, editDraft} from 'data/thunks/draftThunks';
import {
  countSets,
  deleteSet,
  insertBlock,
  insertSet,
  upsertSet,
} from 'domain/blockEdits';
import {createSwimSet} from 'domain/swimSet';
import type {Block, SwimSet} from 'domain/types';
import {useAppDispatch, useAppSelector} from 'hooks/useStore';
import {type RouteParams, useAppNavigation} from 'scenes/routes';
import {useDiscardGuard} from 'scenes/shared/useDiscardGuard';

import {
  applySetForm,
  createSetForm,
  previewSetForm,
  type SetForm,
  type SetFormControl,
  setFormResolver,
} from './setForm';

interface SetEditorViewModel {
  control: SetFormControl;
  form: SetForm;
  /** Null while a field that affects timing is invalid. */
  previewSet: SwimSet | null;
  isNewSet: boolean;
  isOnlySet: boolean;
  saveSet(): void;
  duplicateSet(): void;
  deleteSet(): void;
  goBack(): void;
}

export function useSetEditorViewModel({
  blockId,
  setId,
}: RouteParams['SetEditor']): SetEditorViewModel {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const blocks = useAppSelector(selectDraftBlocks);
  const draftSet = blocks
    .find(({id}) => id === blockId)
    ?.sets.find(({id}) => id === setId);
  // Also stands in for a set that the watch deletes while this screen is open.
  const [initialSet] = useState(draftSet);
  const set = draftSet ?? initialSet ?? createSwimSet(setId);

  const {control, formState, getValues, handleSubmit} = useForm<SetForm>({
    values: createSetForm(set),
    // An edit from the watch replaces only the fields that the coach has not changed.
    resetOptions: {keepDirtyValues: true, keepErrors: true},
    mode: 'onTouched',
    resolver: setFormResolver,
  });
  const form = useWatch({control}) as SetForm;
  const releaseDiscardGuard = useDiscardGuard(
    Object.keys(formState.dirtyFields).length > 0,
  );

  /** Restores the block when the watch has deleted it. */
  function writeSet(draft: Block[], editedSet: SwimSet): Block[] {
    return draft.some(({id}) => id === blockId)
      ? upsertSet(draft, blockId, editedSet)
      : insertBlock(draft, {id: blockId, rounds: 1, sets: [editedSet]});
  }

  function applyAndClose(edit: BlocksEdit): void {
    if (dispatch(editDraft(edit))) {
      releaseDiscardGuard();
      navigation.goBack();
    }
  }

  return {
    control,
    form,
    previewSet: previewSetForm(set, form),
    isNewSet: !initialSet,
    isOnlySet: countSets(blocks) === 1,
    saveSet: handleSubmit(() =>
      applyAndClose(draft => writeSet(draft, applySetForm(set, getValues()))),
    ),
    duplicateSet: handleSubmit(() => {
      const editedSet = applySetForm(set, getValues());
      applyAndClose(draft =>
        insertSet(
          writeSet(draft, editedSet),
          blockId,
          {...editedSet, id: createId()},
          setId,
        ),
      );
    }),
    deleteSet: () => applyAndClose(draft => deleteSet(draft, blockId, setId)),
    goBack: navigation.goBack,
  };
}
