import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';

import {Header} from 'components/Header';
import {LaneOutline} from 'components/LaneOutline';
import {selectLane} from 'data/selectors';
import type {Lane} from 'domain/types';
import {useScreenLayout} from 'hooks/useScreenLayout';
import {useAppSelector} from 'hooks/useStore';
import type {SceneProps} from 'scenes/routes';
import {SceneFrame} from 'scenes/shared/SceneFrame';

import {ClockPanel} from './ClockPanel';
import {LaneConsole} from './LaneConsole';
import {styles} from './styles';
import {UpcomingCard} from './UpcomingCard';
import {useLaneControlViewModel} from './useLaneControlViewModel';

function LaneControlView({lane}: {lane: Lane}): ReactElement {
  const viewModel = useLaneControlViewModel(lane);
  const {isLandscape, isTablet} = useScreenLayout();
  const laneConsole = <LaneConsole viewModel={viewModel} />;
  const upcomingCard = <UpcomingCard lane={lane} />;
  return (
    <SceneFrame
      isFullWidth
      header={
        <Header
          title={lane.name}
          laneColor={lane.color}
          onBack={viewModel.goBack}
        />
      }
      footer={!isLandscape && laneConsole}>
      <View style={styles.columns}>
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.mainColumn}
          contentContainerStyle={styles.mainContent}>
          <ClockPanel lane={lane} viewModel={viewModel} />
          {!isLandscape && upcomingCard}
        </ScrollView>
        {isLandscape && (
          <View style={styles.sideColumn}>
            <ScrollView
              alwaysBounceVertical={false}
              contentContainerStyle={styles.mainContent}>
              {upcomingCard}
              {isTablet && <LaneOutline lane={lane} style={styles.outline} />}
            </ScrollView>
            {laneConsole}
          </View>
        )}
      </View>
    </SceneFrame>
  );
}

export function LaneControl({
  route,
}: SceneProps<'LaneControl'>): ReactElement | null {
  const lane = useAppSelector(state => selectLane(state, route.params.laneId));
  // After Delete, the screen stays mounted until its transition ends.
  return lane ? <LaneControlView lane={lane} /> : null;
}
