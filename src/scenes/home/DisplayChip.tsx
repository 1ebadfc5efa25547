import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {translate} from 'i18n/translate';
import {colors} from 'theme/tokens';
import {MAX_BAR_FONT_SCALE} from 'theme/typography';

import {styles} from './styles';

interface Props {
  isConnected: boolean;
  onExit(): void;
}

export function DisplayChip({isConnected, onExit}: Props): ReactElement {
  return (
    <View style={[styles.pill, styles.displayChip]}>
      <Icon
        name={isConnected ? 'monitor' : 'monitor-off'}
        size={20}
        color={isConnected ? colors.play : colors.pause}
      />
      <Text
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.displayStatus}>
        {translate(
          isConnected ? 'home.displayShowing' : 'home.displayUnplugged',
        )}
      </Text>
      <Touchable
        aria-label={translate('common.exit')}
        onPress={onExit}
        style={styles.pill}>
        <Text
          variant="strong"
          color={colors.danger}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {translate('common.exit')}
        </Text>
      </Touchable>
    </View>
  );
}
