import {useState} from 'react';

import {selectDraftBlocks} from 'data/selectors';
import {editDraft} from 'data/thunks/draftThunks';
import {
  type AdjustmentUnit,
  applyIntervalChanges,
  getIntervalChanges,
  type IntervalChange,
} from 'domain/adjustIntervals';
import {parseSignedInput, type SignedInput} from 'domain/signedInput';
import {useAppDispatch, useAppSelector} from 'hooks/useStore';
import {translate} from 'i18n/translate';

export const MAX_ADJUSTMENT_SEC = 300;

interface AdjustIntervalsViewModel {
  seconds: SignedInput;
  secondsError: string | undefined;
  unit: AdjustmentUnit;
  changes: IntervalChange[];
  canApply: boolean;
  changeSeconds(seconds: SignedInput): void;
  changeUnit(unit: AdjustmentUnit): void;
  applyChanges(): void;
}

export function useAdjustIntervalsViewModel(
  closeSheet: () => void,
): AdjustIntervalsViewModel {
  const dispatch = useAppDispatch();
  const blocks = useAppSelector(selectDraftBlocks);
  const [seconds, changeSeconds] = useState<SignedInput>({
    sign: 'plus',
    digits: '5',
  });
  const [unit, changeUnit] = useState<AdjustmentUnit>('perRep');
  const deltaSec = parseSignedInput(seconds, MAX_ADJUSTMENT_SEC);
  const changes = getIntervalChanges(blocks, deltaSec ?? 0, unit);
  const hasEffect = changes.some(
    ({set, intervalSec}) =>
      intervalSec !== null && intervalSec !== set.intervalSec,
  );

  return {
    seconds,
    secondsError:
      deltaSec === null
        ? translate('common.outOfRange', {min: 0, max: MAX_ADJUSTMENT_SEC})
        : undefined,
    unit,
    changes,
    canApply: hasEffect && changes.every(change => !change.isOutOfBounds),
    changeSeconds,
    changeUnit,
    applyChanges() {
      dispatch(editDraft(draft => applyIntervalChanges(draft, changes)));
      closeSheet();
    },
  };
}
