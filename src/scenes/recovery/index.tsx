import type {ReactElement} from 'react';

import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {translate} from 'i18n/translate';

export function Recovery({onRetry}: {onRetry(): void}): ReactElement {
  return (
    <EmptyState
      icon="lifebuoy"
      title={translate('common.recoveryTitle')}
      message={translate('common.recoveryMessage')}>
      <Button
        variant="primary"
        label={translate('common.recoveryAction')}
        onPress={onRetry}
      />
    </EmptyState>
  );
}
