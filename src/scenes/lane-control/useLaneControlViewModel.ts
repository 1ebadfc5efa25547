import {useConfirmation} from 'components/Dialog/ConfirmationHost';
import {draftOpened} from 'data/slices/draft';
import {type CommandName, laneDeleted} from 'data/slices/lanes';
import {noticeShown} from 'data/slices/notice';
import {
  dispatchWithUndo,
  duplicateLane,
  issueCommand,
  scheduleStart,
} from 'data/thunks/laneThunks';
import {getLanePhase, type LaneClock} from 'domain/laneClock';
import type {StartMark} from 'domain/scheduledStart';
import {findStep} from 'domain/timeline';
import type {Lane} from 'domain/types';
import {useLaneClock} from 'hooks/useClock';
import {useAppDispatch} from 'hooks/useStore';
import {translate, type TranslationKey} from 'i18n/translate';
import {useAppNavigation} from 'scenes/routes';

export type MainAction =
  | 'play'
  | 'pause'
  | 'cancelStart'
  | 'startNextSet'
  | 'finishPractice'
  | 'reset';
type LaneAction = MainAction | 'back' | 'nextRep';

const ACTIONS: Record<
  LaneAction,
  {command: CommandName; undoMessage?: TranslationKey}
> = {
  play: {command: 'play'},
  pause: {command: 'pause', undoMessage: 'notices.paused'},
  cancelStart: {command: 'pause', undoMessage: 'notices.startCanceled'},
  startNextSet: {command: 'finishUntimedStep'},
  finishPractice: {command: 'finishUntimedStep'},
  reset: {command: 'reset', undoMessage: 'notices.reset'},
  back: {command: 'previousStep'},
  nextRep: {command: 'nextStep'},
};

export interface LaneControlViewModel {
  clock: LaneClock;
  mainAction: MainAction;
  canScheduleStart: boolean;
  runAction(action: LaneAction): void;
  scheduleStart(mark: StartMark): void;
  editPractice(): void;
  duplicateLane(): void;
  confirmDelete(): void;
  goBack(): void;
}

function getMainAction(lane: Lane, clock: LaneClock): MainAction {
  if (clock.status === 'complete') {
    return 'reset';
  }
  switch (getLanePhase(clock)) {
    case 'idle':
    case 'paused':
      return 'play';
    case 'scheduled':
      return 'cancelStart';
    case 'untimed':
      return findStep(lane.blocks, clock.stepIndex + 1)
        ? 'startNextSet'
        : 'finishPractice';
    default:
      return 'pause';
  }
}

export function useLaneControlViewModel(lane: Lane): LaneControlViewModel {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showConfirmation = useConfirmation();
  const clock = useLaneClock(lane, 'step');
  const mainAction = getMainAction(lane, clock);
  const {name} = lane;

  function deleteLane(): void {
    navigation.popToTop();
    dispatch(laneDeleted(lane.id));
    dispatch(noticeShown({message: translate('notices.deleted', {name})}));
  }

  return {
    clock,
    mainAction,
    canScheduleStart: mainAction === 'play' || mainAction === 'startNextSet',
    runAction(action) {
      const {command, undoMessage} = ACTIONS[action];
      const commandAction = issueCommand(command, [lane]);
      if (undoMessage) {
        dispatch(
          dispatchWithUndo(commandAction, translate(undoMessage, {name})),
        );
      } else {
        dispatch(commandAction);
      }
    },
    scheduleStart: mark => dispatch(scheduleStart(mark, [lane])),
    editPractice() {
      dispatch(draftOpened({laneId: lane.id, blocks: lane.blocks}));
      navigation.navigate('PracticeEditor');
    },
    duplicateLane() {
      const laneId = dispatch(duplicateLane(lane));
      if (laneId) {
        navigation.setParams({laneId});
      }
    },
    confirmDelete() {
      showConfirmation({
        title: translate('common.deleteTitle', {name}),
        message: translate('laneControl.deleteMessage'),
        actions: [{label: translate('common.delete'), onPress: deleteLane}],
      });
    },
    goBack: navigation.goBack,
  };
}
