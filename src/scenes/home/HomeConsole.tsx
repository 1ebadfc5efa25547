import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'components/Button';
import {useScreenLayout} from 'hooks/useScreenLayout';
import {translate} from 'i18n/translate';
import {commonStyles} from 'theme/commonStyles';
import {breakpoints} from 'theme/tokens';

import {styles} from './styles';
import type {HomeViewModel} from './useHomeViewModel';

export function HomeConsole({
  viewModel,
}: {
  viewModel: HomeViewModel;
}): ReactElement {
  const {width, isNarrow} = useScreenLayout();
  const isWide = width >= breakpoints.medium;
  const playLayout = isWide ? 'large' : 'regular';
  const buttonProps = {
    layout: isWide ? 'regular' : 'stacked',
    style: commonStyles.fill,
  } as const;
  return (
    <View style={[styles.console, isWide && styles.wideConsole]}>
      <Button
        ignoresDoubleTap
        variant="play"
        layout={isNarrow ? 'stacked' : playLayout}
        icon="play"
        label={translate('home.playAll')}
        onPress={viewModel.playAll}
        style={isNarrow ? commonStyles.fill : styles.playAll}
      />
      <Button
        {...buttonProps}
        ignoresDoubleTap
        icon="timer-sync-outline"
        label={translate('home.align')}
        onPress={viewModel.alignAll}
      />
      <Button
        {...buttonProps}
        icon="scoreboard-outline"
        label={translate('scoreboard.title')}
        disabled={
          viewModel.isScoreboardExternal && viewModel.isDisplayConnected
        }
        onPress={viewModel.openScoreboard}
      />
      <Button
        {...buttonProps}
        icon="plus"
        label={translate('home.addLane')}
        disabled={!viewModel.canAddLane}
        onPress={viewModel.addLane}
      />
    </View>
  );
}
