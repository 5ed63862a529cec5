import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';
import { Field, useFieldBoxStyle, type FieldProps } from './Field';

interface PickerFieldProps extends FieldProps {
  icon: IconName;
  valueText: string | undefined;
  placeholder: string;
  suffix?: string;
  onPress: () => void;
}

/** A field whose value is chosen in a sheet or a dialog. */
export function PickerField({
  icon,
  valueText,
  placeholder,
  suffix,
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const { colors } = useTheme();
  const boxStyle = useFieldBoxStyle(fieldProps.errorMessage !== undefined);
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${valueText ?? placeholder}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={boxStyle}
      >
        <Icon name={icon} color={colors.primary} />
        <View style={styles.texts}>
          <AppText
            color={valueText ? 'text' : 'textSecondary'}
            style={styles.value}
          >
            {valueText ?? placeholder}
          </AppText>
          {suffix ? (
            <AppText variant="caption" color="textSecondary">
              {suffix}
            </AppText>
          ) : null}
        </View>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  value: { flexShrink: 1 },
});
