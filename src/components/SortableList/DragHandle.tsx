import type {ReactElement} from 'react';
import {View} from 'react-native';
import Sortable from 'react-native-sortables';

import {Icon} from 'components/Icon';
import {translate} from 'i18n/translate';
import {colors} from 'theme/tokens';

import {styles} from './styles';

interface Props {
  itemLabel: string;
  /** A screen reader's Move Up (−1) or Move Down (1). */
  onMoveBy(offset: -1 | 1): void;
}

export function DragHandle({itemLabel, onMoveBy}: Props): ReactElement {
  return (
    <Sortable.Handle>
      <View
        accessible
        role="button"
        aria-label={translate('common.reorder', {label: itemLabel})}
        accessibilityActions={[
          {name: 'moveUp', label: translate('common.moveUp')},
          {name: 'moveDown', label: translate('common.moveDown')},
        ]}
        onAccessibilityAction={({nativeEvent}) =>
          onMoveBy(nativeEvent.actionName === 'moveUp' ? -1 : 1)
        }
        style={styles.handle}>
        <Icon name="drag-vertical" color={colors.textSecondary} />
      </View>
    </Sortable.Handle>
  );
}
