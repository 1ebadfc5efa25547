import {useEffect} from 'react';

import {deviceScoreboardClosed} from 'data/slices/scoreboard';
import {useAppDispatch, useAppSelector} from 'hooks/useStore';
import {useAppNavigation} from 'scenes/routes';

export function useScoreboardViewModel(): {exitScoreboard(): void} {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const hasMovedToDisplay = useAppSelector(
    state => state.scoreboard.location === 'external',
  );

  useEffect(() => {
    return () => {
      dispatch(deviceScoreboardClosed());
    };
  }, [dispatch]);

  useEffect(() => {
    if (hasMovedToDisplay) {
      navigation.popToTop();
    }
  }, [hasMovedToDisplay, navigation]);

  return {exitScoreboard: navigation.goBack};
}
