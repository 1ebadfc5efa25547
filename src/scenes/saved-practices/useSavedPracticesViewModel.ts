import {useEffect, useState} from 'react';

import {noticeShown} from 'data/slices/notice';
import {readSavedPractices, saveCurrentLanes} from 'data/thunks/practiceThunks';
import {MAX_SAVED_PRACTICES} from 'domain/limits';
import {searchPractices} from 'domain/practiceSearch';
import type {SavedPractice} from 'domain/types';
import {useAppDispatch, useAppSelector} from 'hooks/useStore';
import {formatDate} from 'i18n/formats';
import {translate} from 'i18n/translate';
import {useAppNavigation} from 'scenes/routes';

export interface SavedPracticesViewModel {
  listState: 'loading' | 'failed' | 'empty' | 'ready';
  matches: SavedPractice[];
  query: string;
  canSave: boolean;
  /** The initial name in the save dialog, or null while it is closed. */
  suggestedName: string | null;
  changeQuery(query: string): void;
  retryRead(): void;
  openSaveDialog(): void;
  closeSaveDialog(): void;
  savePractice(name: string): void;
  openTypeWorkout(): void;
  goBack(): void;
}

function getListState(
  practices: SavedPractice[] | null,
  isReading: boolean,
): SavedPracticesViewModel['listState'] {
  if (!practices) {
    return isReading ? 'loading' : 'failed';
  }
  return practices.length === 0 ? 'empty' : 'ready';
}

export function useSavedPracticesViewModel(): SavedPracticesViewModel {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const practices = useAppSelector(state => state.savedPractices);
  const hasLanes = useAppSelector(state => state.lanes.length > 0);
  const [isReading, setIsReading] = useState(true);
  const [query, changeQuery] = useState('');
  const [suggestedName, setSuggestedName] = useState<string | null>(null);

  useEffect(() => {
    if (isReading) {
      dispatch(readSavedPractices()).then(() => setIsReading(false));
    }
  }, [dispatch, isReading]);

  return {
    listState: getListState(practices, isReading),
    matches: searchPractices(practices ?? [], query),
    query,
    canSave: hasLanes && practices !== null,
    suggestedName,
    changeQuery,
    retryRead: () => setIsReading(true),
    openSaveDialog() {
      if (practices && practices.length >= MAX_SAVED_PRACTICES) {
        dispatch(
          noticeShown({
            message: translate('notices.practiceLimit', {
              limit: MAX_SAVED_PRACTICES,
            }),
          }),
        );
      } else {
        setSuggestedName(formatDate(Date.now()));
      }
    },
    closeSaveDialog: () => setSuggestedName(null),
    savePractice(name) {
      dispatch(saveCurrentLanes(name));
      changeQuery('');
    },
    openTypeWorkout: () => navigation.navigate('TypeWorkout'),
    goBack: navigation.goBack,
  };
}
