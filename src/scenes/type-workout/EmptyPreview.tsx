import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'components/Button';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {translate} from 'i18n/translate';
import {commonStyles} from 'theme/commonStyles';
import {colors} from 'theme/tokens';

import {styles} from './styles';

export function EmptyPreview({onOpenHelp}: {onOpenHelp(): void}): ReactElement {
  return (
    <View style={[commonStyles.card, styles.emptyPreview]}>
      <Icon name="swim" size={40} color={colors.textSecondary} />
      <Text variant="paragraph" style={styles.emptyMessage}>
        {translate('workout.emptyPreview')}
      </Text>
      <Button
        layout="compact"
        label={translate('workout.seeExamples')}
        onPress={onOpenHelp}
      />
    </View>
  );
}
