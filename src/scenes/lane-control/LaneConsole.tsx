import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button, type ButtonProps} from 'components/Button';
import {useScreenLayout} from 'hooks/useScreenLayout';
import {translate} from 'i18n/translate';

import {styles} from './styles';
import type {LaneControlViewModel, MainAction} from './useLaneControlViewModel';

const MAIN_BUTTONS: Record<
  MainAction,
  Pick<ButtonProps, 'icon' | 'variant'>
> = {
  play: {icon: 'play', variant: 'play'},
  pause: {icon: 'pause', variant: 'pause'},
  cancelStart: {icon: 'close', variant: 'pause'},
  startNextSet: {icon: 'play', variant: 'play'},
  finishPractice: {icon: 'flag-checkered', variant: 'play'},
  reset: {icon: 'restart', variant: 'primary'},
};

export function LaneConsole({
  viewModel,
}: {
  viewModel: LaneControlViewModel;
}): ReactElement {
  const {isShort, isLandscape} = useScreenLayout();
  const {clock, mainAction, runAction} = viewModel;
  const hasStepButtons = mainAction === 'play' || mainAction === 'pause';
  const stepProps = {
    layout: 'stackedLarge',
    disabled: clock.status !== 'paused',
    style: styles.stepButton,
  } as const;
  const toolProps = {layout: 'stacked', style: styles.toolButton} as const;
  return (
    <View style={styles.console}>
      <View
        style={[
          styles.buttonRow,
          (!isShort || isLandscape) && styles.tallMainRow,
        ]}>
        {hasStepButtons && (
          <Button
            {...stepProps}
            icon="skip-previous"
            label={translate('laneControl.back')}
            onPress={() => runAction('back')}
          />
        )}
        <Button
          {...MAIN_BUTTONS[mainAction]}
          ignoresDoubleTap
          layout="main"
          label={translate(`laneControl.${mainAction}`)}
          onPress={() => runAction(mainAction)}
          style={styles.mainButton}
        />
        {hasStepButtons && (
          <Button
            {...stepProps}
            icon="skip-next"
            label={translate('laneControl.nextRep')}
            onPress={() => runAction('nextRep')}
          />
        )}
      </View>
      <View style={[styles.buttonRow, !isShort && styles.tallToolRow]}>
        {mainAction !== 'reset' && (
          <Button
            {...toolProps}
            icon="restart"
            label={translate('laneControl.reset')}
            disabled={clock.status === 'idle'}
            onPress={() => runAction('reset')}
          />
        )}
        <Button
          {...toolProps}
          icon="pencil-outline"
          label={translate('laneControl.editPractice')}
          onPress={viewModel.editPractice}
        />
        <Button
          {...toolProps}
          ignoresDoubleTap
          icon="content-copy"
          label={translate('laneControl.duplicate')}
          onPress={viewModel.duplicateLane}
        />
        <Button
          {...toolProps}
          variant="destructive"
          icon="trash-can-outline"
          label={translate('common.delete')}
          onPress={viewModel.confirmDelete}
        />
      </View>
    </View>
  );
}
