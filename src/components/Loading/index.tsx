import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';

import {translate} from 'i18n/translate';
import {commonStyles} from 'theme/commonStyles';
import {colors} from 'theme/tokens';

export function Loading(): ReactElement {
  return (
    <ActivityIndicator
      aria-label={translate('common.loading')}
      color={colors.textSecondary}
      style={commonStyles.fill}
    />
  );
}
