import {selectLanes, selectWatchLaneIds} from 'data/selectors';
import {settingsChanged} from 'data/slices/settings';
import type {WatchStatus} from 'data/slices/watchStatus';
import {MAX_WATCH_LANES} from 'domain/limits';
import type {Lane, Settings} from 'domain/types';
import {chooseWatchLane} from 'domain/watchLanes';
import {useAppDispatch, useAppSelector} from 'hooks/useStore';
import {useAppNavigation} from 'scenes/routes';

export interface SettingsViewModel {
  settings: Settings;
  lanes: Lane[];
  watchStatus: WatchStatus;
  watchLaneIds: string[];
  /** The older choice, when there is a third lane to replace it with. */
  nextReplacedLane: Lane | undefined;
  changeSettings(changes: Partial<Settings>): void;
  chooseWatchLane(laneId: string): void;
  goBack(): void;
}

export function useSettingsViewModel(): SettingsViewModel {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const settings = useAppSelector(state => state.settings);
  const lanes = useAppSelector(selectLanes);
  const watchStatus = useAppSelector(state => state.watchStatus);
  const watchLaneIds = useAppSelector(selectWatchLaneIds);

  return {
    settings,
    lanes,
    watchStatus,
    watchLaneIds,
    nextReplacedLane:
      lanes.length > MAX_WATCH_LANES
        ? lanes.find(lane => lane.id === watchLaneIds[0])
        : undefined,
    changeSettings: changes => dispatch(settingsChanged(changes)),
    chooseWatchLane: laneId =>
      dispatch(
        settingsChanged({watchLaneIds: chooseWatchLane(watchLaneIds, laneId)}),
      ),
    goBack: navigation.goBack,
  };
}
