import type {ReactElement} from 'react';
import {View} from 'react-native';

import {HeaderBar, HeaderTitle} from 'components/Header';
import {Icon} from 'components/Icon';
import {IconButton} from 'components/IconButton';
import {Logo} from 'components/Logo';
import {Text} from 'components/Text';
import {TimeOfDay} from 'components/TimeOfDay';
import {Touchable} from 'components/Touchable';
import {useScreenLayout} from 'hooks/useScreenLayout';
import {translate} from 'i18n/translate';
import {breakpoints, colors} from 'theme/tokens';
import {MAX_BAR_FONT_SCALE} from 'theme/typography';

import {DisplayChip} from './DisplayChip';
import {styles} from './styles';
import type {HomeViewModel} from './useHomeViewModel';

export function HomeHeader({
  viewModel,
}: {
  viewModel: HomeViewModel;
}): ReactElement {
  const {width, isNarrow} = useScreenLayout();
  const hasRoomForChip = width >= breakpoints.medium;
  const displayChip = viewModel.isScoreboardExternal && (
    <DisplayChip
      isConnected={viewModel.isDisplayConnected}
      onExit={viewModel.exitScoreboard}
    />
  );
  const isChipCrowdingTitle =
    viewModel.isScoreboardExternal &&
    hasRoomForChip &&
    width < breakpoints.expanded;
  return (
    <>
      <HeaderBar>
        <View style={styles.brand}>
          <Logo size={30} />
          {!isNarrow && !isChipCrowdingTitle && (
            <HeaderTitle title={translate('common.appName')} />
          )}
        </View>
        {hasRoomForChip && <View style={styles.headerChip}>{displayChip}</View>}
        <Touchable
          aria-label={translate('home.sendOff')}
          onPress={viewModel.openSendOff}
          style={[styles.pill, styles.timePill]}>
          <Text
            variant="strong"
            color={colors.textSecondary}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            <TimeOfDay />
          </Text>
          <Icon name="chevron-down" size={19} color={colors.textSecondary} />
        </Touchable>
        <IconButton
          icon="bookmark-multiple-outline"
          label={translate('practices.title')}
          onPress={viewModel.openSavedPractices}
        />
        <IconButton
          icon="cog-outline"
          label={translate('settings.title')}
          onPress={viewModel.openSettings}
        />
      </HeaderBar>
      {!hasRoomForChip && displayChip}
    </>
  );
}
