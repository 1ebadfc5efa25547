import {memo, type ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {View} from 'react-native';

import {Icon} from 'components/Icon';
import {TextField} from 'components/TextField';
import {Touchable} from 'components/Touchable';
import {MAX_LANE_NAME_LENGTH} from 'domain/limits';
import type {LaneColor} from 'domain/types';
import {useScreenLayout} from 'hooks/useScreenLayout';
import {translate} from 'i18n/translate';
import {useTextFieldProps} from 'scenes/shared/useTextFieldProps';
import {colors, laneColors} from 'theme/tokens';

import type {PracticeFormControl} from './practiceForm';
import {styles} from './styles';

const SWATCH_COLORS = Object.keys(laneColors) as LaneColor[];
/** Below this screen width, eight full-size touch targets need two rows. */
const MIN_ONE_ROW_WIDTH = 375;

export const NameField = memo(function NameField({
  control,
  defaultName,
}: {
  control: PracticeFormControl;
  defaultName: string;
}): ReactElement {
  const fieldProps = useTextFieldProps(control, 'name');
  return (
    <TextField
      {...fieldProps}
      autoCapitalize="words"
      returnKeyType="done"
      selectTextOnFocus
      label={translate('editor.laneName')}
      placeholder={defaultName}
      lengthLimit={MAX_LANE_NAME_LENGTH}
    />
  );
});

export const ColorField = memo(function ColorField({
  control,
}: {
  control: PracticeFormControl;
}): ReactElement {
  const {field} = useController({control, name: 'color'});
  const {width, isLandscape, isTablet} = useScreenLayout();
  const needsTwoRows = width < MIN_ONE_ROW_WIDTH || (isLandscape && !isTablet);
  const cellWidth = needsTwoRows ? '25%' : '12.5%';
  return (
    <View
      role="radiogroup"
      aria-label={translate('editor.laneColor')}
      style={styles.swatches}>
      {SWATCH_COLORS.map(color => {
        const isChecked = color === field.value;
        return (
          <View key={color} style={[styles.swatchCell, {width: cellWidth}]}>
            <Touchable
              role="radio"
              aria-label={translate(`editor.${color}`)}
              aria-checked={isChecked}
              onPress={() => field.onChange(color)}
              style={[
                styles.swatchRing,
                isChecked && styles.checkedSwatchRing,
              ]}>
              <View
                style={[styles.swatch, {backgroundColor: laneColors[color]}]}>
                {isChecked && (
                  <Icon
                    name="check-bold"
                    size={19}
                    color={colors.textOnBright}
                  />
                )}
              </View>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
});
