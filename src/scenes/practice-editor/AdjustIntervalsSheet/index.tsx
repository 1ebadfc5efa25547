import type {ReactElement} from 'react';

import {FormFooter} from 'components/FormFooter';
import {Icon} from 'components/Icon';
import {ListCard} from 'components/ListCard';
import {ListRow} from 'components/ListRow';
import {Overlay} from 'components/Overlay';
import {SegmentedControl} from 'components/SegmentedControl';
import {SheetPanel} from 'components/Sheet/SheetPanel';
import {SignedSecondsField} from 'components/SignedSecondsField';
import {Text} from 'components/Text';
import {ADJUSTMENT_UNITS, type IntervalChange} from 'domain/adjustIntervals';
import {formatClock, INTERVAL_BOUNDS_TEXT} from 'domain/clockText';
import type {LaneColor} from 'domain/types';
import {describeSet} from 'i18n/describePractice';
import {translate} from 'i18n/translate';
import {colors, laneColors} from 'theme/tokens';

import {
  MAX_ADJUSTMENT_SEC,
  useAdjustIntervalsViewModel,
} from './useAdjustIntervalsViewModel';

function ChangeRow({
  change,
  color,
}: {
  change: IntervalChange;
  color: LaneColor;
}): ReactElement {
  const {set, intervalSec, isOutOfBounds} = change;
  const title = describeSet(set);
  const oldInterval = (
    <Text color={colors.textSecondary}>{formatClock(set.intervalSec)}</Text>
  );
  if (intervalSec === null) {
    return (
      <ListRow
        title={title}
        subtitle={translate('editor.noDistance')}
        trailing={oldInterval}
      />
    );
  }
  if (isOutOfBounds) {
    return (
      <ListRow
        title={title}
        titleColor={colors.danger}
        subtitle={translate('editor.adjustOutOfRange', INTERVAL_BOUNDS_TEXT)}
        trailing={<Icon name="alert-circle" color={colors.danger} />}
      />
    );
  }
  return (
    <ListRow
      title={title}
      trailing={
        <>
          {oldInterval}
          <Icon name="arrow-right" size={16} color={colors.textSecondary} />
          <Text variant="heading" color={laneColors[color]}>
            {formatClock(intervalSec)}
          </Text>
        </>
      }
    />
  );
}

interface Props {
  color: LaneColor;
  onClose(): void;
}

function AdjustIntervalsPanel({color, onClose}: Props): ReactElement {
  const viewModel = useAdjustIntervalsViewModel(onClose);
  return (
    <SheetPanel
      title={translate('editor.adjustIntervals')}
      subtitle={translate('editor.adjustMessage', {
        count: viewModel.changes.length,
      })}
      onClose={onClose}
      footer={
        <FormFooter
          submitLabel={translate('editor.applyAdjustment')}
          isSubmitDisabled={!viewModel.canApply}
          onSubmit={viewModel.applyChanges}
          onCancel={onClose}
        />
      }>
      <SignedSecondsField
        label={translate('editor.adjustSeconds')}
        signLabel={translate('editor.adjustDirection')}
        minusLabel={translate('editor.subtract')}
        plusLabel={translate('editor.add')}
        maxSec={MAX_ADJUSTMENT_SEC}
        value={viewModel.seconds}
        error={viewModel.secondsError}
        onChange={viewModel.changeSeconds}
      />
      <SegmentedControl
        isLabelHidden
        label={translate('editor.adjustUnit')}
        options={ADJUSTMENT_UNITS.map(value => ({
          value,
          label: translate(`editor.${value}`),
        }))}
        value={viewModel.unit}
        onChange={viewModel.changeUnit}
      />
      {viewModel.changes.length > 0 && (
        <ListCard>
          {viewModel.changes.map(change => (
            <ChangeRow key={change.set.id} change={change} color={color} />
          ))}
        </ListCard>
      )}
    </SheetPanel>
  );
}

export function AdjustIntervalsSheet(props: Props): ReactElement {
  return (
    <Overlay>
      <AdjustIntervalsPanel {...props} />
    </Overlay>
  );
}
