import type {ReactElement} from 'react';

import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {translate} from 'i18n/translate';
import {SceneFrame} from 'scenes/shared/SceneFrame';

import {HomeConsole} from './HomeConsole';
import {HomeHeader} from './HomeHeader';
import {LaneGrid} from './LaneGrid';
import {SendOffSheet} from './SendOffSheet';
import {useHomeViewModel} from './useHomeViewModel';

export function Home(): ReactElement {
  const viewModel = useHomeViewModel();
  const hasLanes = viewModel.lanes.length > 0;
  return (
    <SceneFrame
      isFullWidth
      header={<HomeHeader viewModel={viewModel} />}
      footer={hasLanes && <HomeConsole viewModel={viewModel} />}>
      {hasLanes ? (
        <LaneGrid lanes={viewModel.lanes} onOpenLane={viewModel.openLane} />
      ) : (
        <EmptyState
          title={translate('home.emptyTitle')}
          message={translate('home.emptyMessage')}>
          <Button
            variant="primary"
            layout="large"
            icon="plus"
            label={translate('home.addLane')}
            onPress={viewModel.addLane}
          />
          <Button
            icon="text-box-edit-outline"
            label={translate('workout.title')}
            onPress={viewModel.openTypeWorkout}
          />
        </EmptyState>
      )}
      {viewModel.isSendOffOpen && (
        <SendOffSheet onClose={viewModel.closeSendOff} />
      )}
    </SceneFrame>
  );
}
