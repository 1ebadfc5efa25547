import {
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  type Ref,
  useState,
} from 'react';
import {
  type StyleProp,
  TextInput,
  type TextInputProps,
  type TextStyle,
  View,
  type ViewStyle,
} from 'react-native';

import {Field} from 'components/Field';
import {Text} from 'components/Text';
import {countCodePoints} from 'domain/text';
import {useScreenLayout} from 'hooks/useScreenLayout';
import {commonStyles} from 'theme/commonStyles';
import {colors} from 'theme/tokens';
import {MAX_FONT_SCALE} from 'theme/typography';

import {styles} from './styles';

const COUNTER_WIDTH = 58;

export interface TextFieldProps extends Omit<
  TextInputProps,
  'style' | 'onBlur' | 'onFocus'
> {
  label: string;
  value: string;
  isLabelHidden?: boolean;
  error?: string;
  /** Shows a counter. Longer text is kept, for the form to reject. */
  lengthLimit?: number;
  leading?: ReactNode;
  /** Must keep its width: on Android, a new layout repeats `selectTextOnFocus` mid-word. */
  trailing?: ReactNode;
  onBlur?(): void;
  inputRef?: Ref<ComponentRef<typeof TextInput>>;
  style?: StyleProp<ViewStyle>;
  inputStyle?: StyleProp<TextStyle>;
}

export function TextField({
  label,
  value,
  isLabelHidden = false,
  error,
  lengthLimit,
  leading,
  trailing,
  onBlur,
  inputRef,
  style,
  inputStyle,
  ...inputProps
}: TextFieldProps): ReactElement {
  const {fontScale} = useScreenLayout();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field
      label={isLabelHidden ? undefined : label}
      error={error}
      style={style}>
      <View
        style={[
          commonStyles.field,
          styles.box,
          inputProps.multiline && commonStyles.fill,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}>
        {leading}
        <TextInput
          ref={inputRef}
          aria-label={label}
          accessibilityHint={error}
          autoCorrect={false}
          disableFullscreenUI
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.placeholder}
          selectionColor={colors.primaryLine}
          {...inputProps}
          value={value}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[styles.input, inputStyle]}
        />
        {lengthLimit !== undefined && (
          <Text
            variant="caption"
            style={[styles.counter, {width: COUNTER_WIDTH * fontScale}]}>
            {`${countCodePoints(value)}/${lengthLimit}`}
          </Text>
        )}
        {trailing}
      </View>
    </Field>
  );
}
