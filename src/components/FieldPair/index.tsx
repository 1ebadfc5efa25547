import {Children, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';

import {useScreenLayout} from 'hooks/useScreenLayout';
import {commonStyles} from 'theme/commonStyles';

const MIN_FIELD_WIDTH = 140;

/** Two fields side by side, or stacked when large text needs the width. */
export function FieldPair({children}: {children: ReactNode}): ReactElement {
  const {fontScale} = useScreenLayout();
  return (
    <View style={commonStyles.wrappingRow}>
      {Children.map(children, child => (
        <View style={{flexBasis: MIN_FIELD_WIDTH * fontScale, flexGrow: 1}}>
          {child}
        </View>
      ))}
    </View>
  );
}
