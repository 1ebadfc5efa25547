import type {ReactElement} from 'react';
import {View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import {Button} from 'components/Button';
import {Logo} from 'components/Logo';
import {Text} from 'components/Text';
import {translate} from 'i18n/translate';
import {commonStyles} from 'theme/commonStyles';
import {colors} from 'theme/tokens';
import {MAX_BAR_FONT_SCALE} from 'theme/typography';

import {Board} from './Board';
import {styles} from './styles';
import {useScoreboardViewModel} from './useScoreboardViewModel';

export function Scoreboard(): ReactElement {
  const {exitScoreboard} = useScoreboardViewModel();
  return (
    <SafeAreaView style={commonStyles.screen}>
      <Board />
      <View style={[commonStyles.row, styles.exitBar]}>
        <Logo size={24} />
        <Text
          role="heading"
          variant="strong"
          color={colors.textSecondary}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={commonStyles.fill}>
          {translate('scoreboard.title')}
        </Text>
        <Button
          layout="compact"
          icon="fullscreen-exit"
          label={translate('common.exit')}
          onPress={exitScoreboard}
        />
      </View>
    </SafeAreaView>
  );
}
