import {useIsFocused} from '@react-navigation/native';
import {type ReactElement, useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {Snackbar} from 'react-native-paper';

import {Text} from 'components/Text';
import {changeUndone} from 'data/slices/lanes';
import {noticeDismissed} from 'data/slices/notice';
import {canUndoChange} from 'domain/undo';
import {useScreenLayout} from 'hooks/useScreenLayout';
import {useAppDispatch, useAppSelector} from 'hooks/useStore';
import {translate} from 'i18n/translate';

import {styles} from './styles';

export function NoticeBar(): ReactElement | null {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const {isLandscape} = useScreenLayout();
  const notice = useAppSelector(state => {
    const change = state.notice?.undoableChange;
    const isOutdated =
      change !== undefined && !canUndoChange(state.lanes, change);
    return isFocused && !isOutdated ? state.notice : null;
  });

  useEffect(() => {
    if (notice) {
      AccessibilityInfo.announceForAccessibility(notice.message);
    }
  }, [notice]);

  if (!notice) {
    return null;
  }
  const change = notice.undoableChange;
  const undoAction = change && {
    label: translate('common.undo'),
    labelStyle: styles.undoLabel,
    contentStyle: styles.undoButton,
    onPress: () => dispatch(changeUndone({change, nowMs: Date.now()})),
  };
  return (
    <Snackbar
      key={notice.sequence}
      visible
      accessibilityLiveRegion="none"
      action={undoAction}
      duration={Infinity}
      onDismiss={() => dispatch(noticeDismissed())}
      style={styles.snackbar}
      wrapperStyle={[
        styles.snackbarWrapper,
        isLandscape && styles.landscapeSnackbarWrapper,
      ]}>
      <Text>{notice.message}</Text>
    </Snackbar>
  );
}
