import { useState, type ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import {
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
  type TextInputProps,
} from 'react-native';

import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { INPUT_TYPOGRAPHY, MAX_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../AppText';
import { Field, useFieldBoxStyle } from './Field';

/** At the default text size. */
const MIN_MULTILINE_HEIGHT = 80;

// No `maxLength` and no rewriting of the text: both break Japanese composition.
interface TextFieldProps<Values extends FieldValues, Output> extends Pick<
  TextInputProps,
  'placeholder' | 'multiline' | 'inputMode' | 'autoCapitalize' | 'autoFocus'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  hint?: string;
  /** A unit or a character count, shown at the end of the box. */
  suffix?: string;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  suffix,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle(fieldState.invalid, isFocused);
  const minHeight = MIN_MULTILINE_HEIGHT * useWindowDimensions().fontScale;

  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <View style={[boxStyle, inputProps.multiline && styles.multilineBox]}>
        <TextInput
          ref={field.ref}
          aria-label={label}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          // iOS scrolls the form to a multiline input only if that does not scroll itself.
          scrollEnabled={!inputProps.multiline}
          placeholderTextColor={colors.textSecondary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[
            styles.input,
            inputProps.multiline
              ? [styles.multilineInput, { minHeight }]
              : styles.singleLineInput,
            { color: colors.text },
          ]}
          {...inputProps}
        />
        {suffix ? (
          <AppText variant="caption" color="textSecondary">
            {suffix}
          </AppText>
        ) : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { ...INPUT_TYPOGRAPHY, alignSelf: 'stretch', padding: 0 },
  singleLineInput: { flex: 1, minWidth: 0 },
  multilineBox: {
    flexDirection: 'column',
    alignItems: 'flex-end',
    gap: 0,
    paddingVertical: SPACING.md,
  },
  multilineInput: { textAlignVertical: 'top' },
});
