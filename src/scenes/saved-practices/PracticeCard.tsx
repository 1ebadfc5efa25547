import {memo, type ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'components/Button';
import {ColorDot} from 'components/ColorDot';
import {FormFooter} from 'components/FormFooter';
import {MenuButton, type MenuItem} from 'components/MenuButton';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {getPracticeExtent} from 'domain/timeline';
import type {LaneProgram, SavedPractice} from 'domain/types';
import {
  describeDuration,
  describeMinutes,
  describeSet,
} from 'i18n/describePractice';
import {formatDate, joinDetails} from 'i18n/formats';
import {translate} from 'i18n/translate';
import {LoadPreview} from 'scenes/shared/LoadPreview';
import {commonStyles} from 'theme/commonStyles';
import {colors} from 'theme/tokens';

import {NameDialog} from './NameDialog';
import {styles} from './styles';
import {usePracticeCardViewModel} from './usePracticeCardViewModel';

const SUMMARY_SET_COUNT = 6;

function describeFirstSets({blocks}: LaneProgram): string {
  const swims = blocks
    .flatMap(block => block.sets)
    .filter(set => set.kind !== 'rest');
  return joinDetails(...swims.slice(0, SUMMARY_SET_COUNT).map(describeSet));
}

/** Such as "5 lanes · 62 min", by the longest lane. */
function describeSize(lanes: LaneProgram[]): string {
  const getDurationSec = (lane: LaneProgram): number =>
    getPracticeExtent(lane.blocks).durationSec;
  const [longestLane] = [...lanes].sort(
    (a, b) => getDurationSec(b) - getDurationSec(a),
  );
  return joinDetails(
    translate('lane.lanes', {count: lanes.length}),
    describeDuration(longestLane.blocks, describeMinutes),
  );
}

export const PracticeCard = memo(function PracticeCard({
  practice,
}: {
  practice: SavedPractice;
}): ReactElement {
  const {name, lanes} = practice;
  const viewModel = usePracticeCardViewModel(practice);
  const {plan, overlay, setOverlay} = viewModel;
  const closeOverlay = (): void => setOverlay(null);
  const menuItems: MenuItem[] = [
    {
      label: translate('practices.preview'),
      icon: 'eye-outline',
      onPress: () => setOverlay('preview'),
    },
    {
      label: translate('practices.rename'),
      icon: 'pencil-outline',
      onPress: () => setOverlay('rename'),
    },
    {
      label: translate('common.delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: viewModel.confirmDelete,
    },
  ];
  return (
    <View style={[commonStyles.card, styles.card]}>
      <Touchable
        aria-label={translate('practices.previewNamed', {name})}
        accessibilityHint={describeSize(lanes)}
        onPress={() => setOverlay('preview')}
        style={styles.cardBody}>
        <Text variant="heading" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {describeFirstSets(lanes[0])}
        </Text>
        <View style={styles.laneDots}>
          {lanes.map((lane, index) => (
            <ColorDot key={index} color={lane.color} />
          ))}
          <Text variant="caption" color={colors.text} style={styles.size}>
            {describeSize(lanes)}
          </Text>
        </View>
      </Touchable>
      <View style={styles.cardActions}>
        <MenuButton
          title={name}
          items={menuItems}
          color={colors.textSecondary}
        />
        <Button
          ignoresDoubleTap
          layout="compact"
          label={translate('practices.load')}
          accessibilityLabel={translate('practices.loadNamed', {name})}
          onPress={viewModel.requestLoad}
          style={styles.loadButton}
        />
      </View>
      {overlay === 'rename' && (
        <NameDialog
          title={translate('practices.rename')}
          initialName={name}
          onSave={viewModel.renamePractice}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'preview' && (
        <Sheet
          title={name}
          subtitle={translate('practices.savedOn', {
            date: formatDate(practice.savedAtMs),
          })}
          onClose={closeOverlay}
          footer={
            <FormFooter
              submitLabel={translate('workout.load', {
                count: plan.plannedLanes.length,
              })}
              isSubmitDisabled={plan.plannedLanes.length === 0}
              onSubmit={viewModel.loadPractice}
              onCancel={closeOverlay}
            />
          }>
          <LoadPreview plan={plan} />
        </Sheet>
      )}
    </View>
  );
});
