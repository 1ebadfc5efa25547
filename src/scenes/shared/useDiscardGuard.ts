import {usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';

import {useConfirmation} from 'components/Dialog/ConfirmationHost';
import {translate} from 'i18n/translate';
import {useAppNavigation} from 'scenes/routes';

/**
 * Confirms before any kind of back navigation closes a screen that `hasChanges`.
 * Returns a function that turns the guard off, to call once they are saved.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useAppNavigation();
  const showConfirmation = useConfirmation();
  const isReleasedRef = useRef(false);

  usePreventRemove(hasChanges, ({data}) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    if (isReleasedRef.current) {
      leaveScreen();
      return;
    }
    showConfirmation({
      title: translate('common.discardTitle'),
      message: translate('common.discardMessage'),
      actions: [{label: translate('common.discard'), onPress: leaveScreen}],
      cancelLabel: translate('common.keepEditing'),
    });
  });

  return () => {
    isReleasedRef.current = true;
  };
}
