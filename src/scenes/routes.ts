import {useNavigation} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type {LaneIdentity} from 'domain/laneList';
import type {LaneColor} from 'domain/types';

export type RouteParams = {
  Home: undefined;
  LaneControl: {laneId: string};
  /** Edits the store's draft. */
  PracticeEditor: undefined;
  /** A `setId` that the draft does not have yet creates a set. */
  SetEditor: {blockId: string; setId: string; color: LaneColor};
  Scoreboard: undefined;
  Settings: undefined;
  SavedPractices: undefined;
  TypeWorkout: undefined;
  TypeDraftWorkout: LaneIdentity & {position: number};
};

export type SceneProps<Route extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Route>;

export const useAppNavigation = useNavigation<
  NativeStackNavigationProp<RouteParams>
>;
