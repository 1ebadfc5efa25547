import {
  type Confirmation,
  useConfirmation,
} from 'components/Dialog/ConfirmationHost';
import {selectDraftBlocks, selectLane} from 'data/selectors';
import {saveDraft} from 'data/thunks/draftThunks';
import {formatClock} from 'domain/clockText';
import type {LaneIdentity} from 'domain/laneList';
import {findStepJump, type SaveMode, type StepJump} from 'domain/saveBlocks';
import {isSameStep} from 'domain/stepMatch';
import type {Step} from 'domain/types';
import {useAppDispatch, useAppSelector} from 'hooks/useStore';
import {describeSet} from 'i18n/describePractice';
import {translate} from 'i18n/translate';
import {useLoadLanes} from 'scenes/shared/useLoadLanes';

function describeStep({set, rep, block, round}: Step): string {
  const step =
    set.kind === 'timed'
      ? translate('editor.jumpRep', {rep: rep + 1, set: describeSet(set)})
      : describeSet(set);
  return block.rounds > 1
    ? translate('editor.jumpRound', {step, round: round + 1})
    : step;
}

function describeLanding(
  name: string,
  {currentStep, landingClock}: StepJump,
): string {
  const from = describeStep(currentStep);
  if (landingClock.status === 'complete') {
    return translate('editor.jumpToEnd', {name, from});
  }
  return isSameStep(currentStep, landingClock.step)
    ? translate('editor.jumpToTime', {
        name,
        from,
        time: formatClock(landingClock.displaySec),
      })
    : translate('editor.jumpToStep', {
        name,
        from,
        to: describeStep(landingClock.step),
      });
}

function describeKeepAction(currentStep: Step, keptStep: Step): string {
  const values = {rep: keptStep.rep + 1};
  if (isSameStep(currentStep, keptStep)) {
    return translate(
      keptStep.set.kind === 'timed' ? 'editor.stayOnRep' : 'editor.stayOnSet',
      values,
    );
  }
  return translate(
    keptStep.rep > 0 ? 'editor.continueToRep' : 'editor.continueToSet',
    values,
  );
}

function createJumpConfirmation(
  name: string,
  jump: StepJump,
  saveInMode: (mode: SaveMode) => void,
): Confirmation {
  const {currentStep, keptStep} = jump;
  const keepAction = keptStep && {
    label: describeKeepAction(currentStep, keptStep),
    onPress: () => saveInMode('keepStep'),
  };
  const moveAction = {
    label: translate('editor.saveAnyway'),
    onPress: () => saveInMode('keepAnchor'),
  };
  return {
    title: translate('editor.jumpTitle'),
    message: describeLanding(name, jump),
    actions: keepAction ? [keepAction, moveAction] : [moveAction],
    cancelLabel: translate('common.keepEditing'),
  };
}

/** Returns a function that writes the draft to its lane, asking first if that would disturb a run. */
export function useSaveDraft(
  onSaved: () => void,
): (identity: LaneIdentity) => void {
  const dispatch = useAppDispatch();
  const showConfirmation = useConfirmation();
  const loadLanes = useLoadLanes();
  const {laneId, isNewWorkout} = useAppSelector(state => state.draft);
  const lane = useAppSelector(state => selectLane(state, laneId));
  const blocks = useAppSelector(selectDraftBlocks);

  return identity => {
    function saveInMode(mode: SaveMode): void {
      dispatch(saveDraft(identity, mode));
      onSaved();
    }

    if (lane && isNewWorkout) {
      loadLanes([{...identity, id: laneId, blocks}], onSaved);
      return;
    }
    const jump = lane && findStepJump(lane, blocks, Date.now());
    if (jump) {
      showConfirmation(createJumpConfirmation(identity.name, jump, saveInMode));
    } else {
      saveInMode('keepAnchor');
    }
  };
}
