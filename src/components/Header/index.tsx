import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {ColorDot} from 'components/ColorDot';
import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import type {LaneColor} from 'domain/types';
import {useScreenLayout} from 'hooks/useScreenLayout';
import {translate} from 'i18n/translate';
import {commonStyles} from 'theme/commonStyles';
import {shrinkForLength} from 'theme/textFit';
import {MAX_BAR_FONT_SCALE} from 'theme/typography';

import {styles} from './styles';

export function HeaderBar({children}: {children: ReactNode}): ReactElement {
  const {isShort, isTablet} = useScreenLayout();
  return (
    <View
      style={[
        styles.bar,
        isShort && styles.shortBar,
        isTablet && styles.tabletBar,
      ]}>
      {children}
    </View>
  );
}

export function HeaderTitle({title}: {title: string}): ReactElement {
  const {isNarrow, isTablet} = useScreenLayout();
  return (
    <Text
      role="heading"
      variant={isTablet ? 'title' : 'heading'}
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      style={[
        commonStyles.shrink,
        isNarrow && {fontSize: shrinkForLength(title, 19, 15)},
      ]}>
      {title}
    </Text>
  );
}

interface Props {
  title: string;
  onBack(): void;
  laneColor?: LaneColor;
  /** One icon button. */
  action?: ReactNode;
}

export function Header({
  title,
  onBack,
  laneColor,
  action,
}: Props): ReactElement {
  return (
    <HeaderBar>
      <IconButton
        icon="chevron-left"
        iconSize={28}
        label={translate('common.goBack')}
        onPress={onBack}
      />
      <View style={styles.titleRow}>
        {laneColor && <ColorDot color={laneColor} />}
        <HeaderTitle title={title} />
      </View>
      <View style={styles.action}>{action}</View>
    </HeaderBar>
  );
}
