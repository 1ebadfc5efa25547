import {NavigationContainer} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

import {useBlockTaps} from 'components/TapBlocker';
import {navigationTheme} from 'theme/libraryThemes';

import {Home} from './home';
import {LaneControl} from './lane-control';
import {PracticeEditor} from './practice-editor';
import type {RouteParams} from './routes';
import {SavedPractices} from './saved-practices';
import {Scoreboard} from './scoreboard';
import {SetEditor} from './set-editor';
import {Settings} from './settings';
import {TypeWorkout} from './type-workout';
import {TypeDraftWorkout} from './type-workout/TypeDraftWorkout';

const Stack = createNativeStackNavigator<RouteParams>();

const FULL_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  animation: 'fade',
  autoHideHomeIndicator: true,
  gestureEnabled: false,
  navigationBarHidden: true,
  statusBarHidden: true,
};

export function Navigator(): ReactElement {
  const blockTaps = useBlockTaps();
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <NavigationContainer theme={navigationTheme} onStateChange={blockTaps}>
      <Stack.Navigator
        screenOptions={{
          animation,
          headerShown: false,
          statusBarStyle: 'light',
        }}>
        <Stack.Screen name="Home" component={Home} />
        <Stack.Screen name="LaneControl" component={LaneControl} />
        <Stack.Screen name="PracticeEditor" component={PracticeEditor} />
        <Stack.Screen name="SetEditor" component={SetEditor} />
        <Stack.Screen
          name="Scoreboard"
          component={Scoreboard}
          options={FULL_SCREEN_OPTIONS}
        />
        <Stack.Screen name="Settings" component={Settings} />
        <Stack.Screen name="SavedPractices" component={SavedPractices} />
        <Stack.Screen name="TypeWorkout" component={TypeWorkout} />
        <Stack.Screen name="TypeDraftWorkout" component={TypeDraftWorkout} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
