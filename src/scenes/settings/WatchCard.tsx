import type {ReactElement} from 'react';

import {Badge} from 'components/Badge';
import {ColorDot} from 'components/ColorDot';
import {Icon} from 'components/Icon';
import {ListCard} from 'components/ListCard';
import {ListRow} from 'components/ListRow';
import {Text} from 'components/Text';
import {translate} from 'i18n/translate';
import {colors} from 'theme/tokens';

import {styles} from './styles';
import type {SettingsViewModel} from './useSettingsViewModel';

const STATUS_BADGES = {
  synced: {icon: 'check', tone: 'active'},
  notSynced: {icon: 'circle-medium', tone: 'warning'},
} as const;

function getHints({
  lanes,
  watchStatus,
  nextReplacedLane,
}: SettingsViewModel): string[] {
  return [
    lanes.length === 0 && translate('settings.noLanesHint'),
    nextReplacedLane !== undefined &&
      translate('settings.replaceHint', {name: nextReplacedLane.name}),
    watchStatus === 'notSynced' && translate('settings.notSyncedHint'),
  ].filter(hint => hint !== false);
}

export function WatchCard({
  viewModel,
}: {
  viewModel: SettingsViewModel;
}): ReactElement {
  const {watchStatus} = viewModel;
  const watchIcon = <Icon name="watch" color={colors.textSecondary} />;
  if (watchStatus !== 'synced' && watchStatus !== 'notSynced') {
    return (
      <ListCard>
        <ListRow
          leading={watchIcon}
          title={translate('settings.appleWatch')}
          subtitle={translate(`settings.${watchStatus}`)}
        />
      </ListCard>
    );
  }
  return (
    <ListCard>
      <ListRow
        leading={watchIcon}
        title={translate('settings.chooseLanes')}
        trailing={
          <Badge
            label={translate(`settings.${watchStatus}`)}
            {...STATUS_BADGES[watchStatus]}
          />
        }
      />
      {viewModel.lanes.map(lane => {
        const isChosen = viewModel.watchLaneIds.includes(lane.id);
        return (
          <ListRow
            key={lane.id}
            role="checkbox"
            aria-checked={isChosen}
            title={lane.name}
            leading={<ColorDot color={lane.color} />}
            trailing={
              isChosen ? (
                <Icon name="check-circle" />
              ) : (
                <Icon name="circle-outline" color={colors.placeholder} />
              )
            }
            onPress={() => viewModel.chooseWatchLane(lane.id)}
          />
        );
      })}
      {getHints(viewModel).map(hint => (
        <Text key={hint} variant="caption" style={styles.hint}>
          {hint}
        </Text>
      ))}
    </ListCard>
  );
}
