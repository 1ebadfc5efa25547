import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Icon} from 'components/Icon';
import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import {storageStatusChanged} from 'data/slices/storageStatus';
import {useAppDispatch, useAppSelector} from 'hooks/useStore';
import {translate} from 'i18n/translate';
import {commonStyles} from 'theme/commonStyles';
import {colors} from 'theme/tokens';
import {MAX_BAR_FONT_SCALE} from 'theme/typography';

import {styles} from './styles';

export function StorageWarning(): ReactElement | null {
  const dispatch = useAppDispatch();
  const {hasReadFailure, hasWriteFailure} = useAppSelector(
    state => state.storageStatus,
  );
  if (!hasReadFailure && !hasWriteFailure) {
    return null;
  }
  return (
    <View style={[commonStyles.row, styles.warning]}>
      <Icon name="alert-outline" color={colors.pause} />
      <Text
        role="alert"
        variant="caption"
        color={colors.text}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={commonStyles.fill}>
        {translate(
          hasWriteFailure ? 'notices.writeFailure' : 'notices.readFailure',
        )}
      </Text>
      <IconButton
        icon="close"
        label={translate('common.dismiss')}
        onPress={() =>
          dispatch(
            storageStatusChanged({
              hasReadFailure: false,
              hasWriteFailure: false,
            }),
          )
        }
      />
    </View>
  );
}
