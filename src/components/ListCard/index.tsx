import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import {View} from 'react-native';

import {commonStyles} from 'theme/commonStyles';

/** A card with a divider between its `children`. */
export function ListCard({children}: {children: ReactNode}): ReactElement {
  return (
    <View style={commonStyles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View key={child.key} style={index > 0 && commonStyles.divider}>
            {child}
          </View>
        ))}
    </View>
  );
}
