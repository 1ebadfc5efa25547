import {useState} from 'react';

import {useConfirmation} from 'components/Dialog/ConfirmationHost';
import {practiceDeleted, practiceRenamed} from 'data/slices/savedPractices';
import type {SavedPractice} from 'domain/types';
import {useAppDispatch, useAppSelector} from 'hooks/useStore';
import {translate} from 'i18n/translate';
import {useAppNavigation} from 'scenes/routes';
import {
  type LoadPlan,
  useLoadPlan,
} from 'scenes/shared/LoadPreview/useLoadPlan';

type CardOverlay = 'preview' | 'rename' | null;

interface PracticeCardViewModel {
  plan: LoadPlan;
  overlay: CardOverlay;
  setOverlay(overlay: CardOverlay): void;
  /** Loads, or opens the preview first when the coach has lanes to choose from. */
  requestLoad(): void;
  loadPractice(): void;
  renamePractice(name: string): void;
  confirmDelete(): void;
}

export function usePracticeCardViewModel({
  id,
  name,
  lanes,
}: SavedPractice): PracticeCardViewModel {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showConfirmation = useConfirmation();
  const plan = useLoadPlan(lanes);
  const needsLaneChoice = useAppSelector(
    state => lanes.length === 1 && state.lanes.length > 1,
  );
  const [overlay, setOverlay] = useState<CardOverlay>(null);

  function loadPractice(): void {
    setOverlay(null);
    plan.loadLanes(() => navigation.popToTop());
  }

  return {
    plan,
    overlay,
    setOverlay,
    requestLoad:
      needsLaneChoice || plan.plannedLanes.length === 0
        ? () => setOverlay('preview')
        : loadPractice,
    loadPractice,
    renamePractice: newName => dispatch(practiceRenamed({id, name: newName})),
    confirmDelete() {
      showConfirmation({
        title: translate('common.deleteTitle', {name}),
        message: translate('practices.deleteMessage'),
        actions: [
          {
            label: translate('common.delete'),
            onPress: () => dispatch(practiceDeleted(id)),
          },
        ],
      });
    },
  };
}
