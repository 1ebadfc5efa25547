import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'components/Button';
import {Chip} from 'components/Chip';
import {Icon} from 'components/Icon';
import {ListCard} from 'components/ListCard';
import {ListRow} from 'components/ListRow';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {formatClock} from 'domain/clockText';
import {useScreenLayout} from 'hooks/useScreenLayout';
import {formatHourAndMinute, formatNames, formatSecondMark} from 'i18n/formats';
import {translate} from 'i18n/translate';
import {commonStyles} from 'theme/commonStyles';
import {colors, laneColors} from 'theme/tokens';

import {useSendOffViewModel} from './useSendOffViewModel';

export function SendOffSheet({onClose}: {onClose(): void}): ReactElement {
  const viewModel = useSendOffViewModel(onClose);
  const {waitingLanes, selectedLanes} = viewModel;
  const {isLandscape} = useScreenLayout();
  const isStartDisabled = selectedLanes.length === 0;
  const rows = [
    ...viewModel.startOptions.map(({mark, startAtMs, startsInSec}) => (
      <ListRow
        key={mark}
        title={translate(`home.${mark}`)}
        subtitle={formatHourAndMinute(startAtMs) + formatSecondMark(startAtMs)}
        trailing={
          <Text variant="heading" color={colors.play}>
            {translate('home.startsIn', {time: formatClock(startsInSec)})}
          </Text>
        }
        disabled={isStartDisabled}
        onPress={() => viewModel.startLanes(mark)}
      />
    )),
    <ListRow
      key="now"
      subtitle={translate('home.nowHint')}
      title={translate('home.now')}
      trailing={<Icon name="play" color={colors.play} />}
      disabled={isStartDisabled}
      onPress={() => viewModel.startLanes('now')}
    />,
  ];
  const columns = isLandscape ? [rows.slice(0, 2), rows.slice(2)] : [rows];
  return (
    <Sheet
      title={translate('home.sendOff')}
      subtitle={translate('home.waiting', {
        count: waitingLanes.length,
        names: formatNames(waitingLanes),
      })}
      onClose={onClose}
      footer={
        <View style={commonStyles.row}>
          <Button
            variant="pause"
            icon="pause"
            label={translate('home.pauseAll')}
            disabled={!viewModel.canPauseAll}
            onPress={viewModel.pauseAll}
            style={commonStyles.fill}
          />
          <Button
            icon="restart"
            label={translate('home.resetAll')}
            disabled={!viewModel.canResetAll}
            onPress={viewModel.confirmResetAll}
            style={commonStyles.fill}
          />
        </View>
      }>
      {waitingLanes.length > 0 && (
        <View style={commonStyles.wrappingRow}>
          {waitingLanes.map(lane => (
            <Chip
              key={lane.id}
              label={lane.name}
              color={laneColors[lane.color]}
              isChecked={selectedLanes.includes(lane)}
              onPress={() => viewModel.toggleLane(lane.id)}
            />
          ))}
        </View>
      )}
      <View style={commonStyles.wrappingRow}>
        {columns.map((columnRows, index) => (
          <ListCard key={index} style={commonStyles.fill}>
            {columnRows}
          </ListCard>
        ))}
      </View>
    </Sheet>
  );
}
