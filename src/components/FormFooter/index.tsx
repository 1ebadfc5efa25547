import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'components/Button';
import {translate} from 'i18n/translate';
import {commonStyles} from 'theme/commonStyles';

import {styles} from './styles';

interface Props {
  submitLabel?: string;
  isSubmitDisabled?: boolean;
  onSubmit(): void;
  onCancel(): void;
}

export function FormFooter({
  submitLabel = translate('common.save'),
  isSubmitDisabled,
  onSubmit,
  onCancel,
}: Props): ReactElement {
  return (
    <View style={commonStyles.row}>
      <Button
        label={translate('common.cancel')}
        onPress={onCancel}
        style={commonStyles.fill}
      />
      <Button
        ignoresDoubleTap
        variant="primary"
        label={submitLabel}
        disabled={isSubmitDisabled}
        onPress={onSubmit}
        style={styles.submitButton}
      />
    </View>
  );
}
