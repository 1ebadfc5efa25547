import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';

import {commonStyles} from 'theme/commonStyles';

/** A card with a divider between its `children`. */
export function ListCard({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  return (
    <View style={[commonStyles.card, style]}>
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
