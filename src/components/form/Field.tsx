import {
  createContext,
  useContext,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

export interface FieldProps {
  label: string;
  hint?: string;
  errorMessage?: string;
}

/** The views of the form's fields that show an error. */
export const InvalidFieldsContext = createContext<Set<View> | null>(null);

/** A form control with its label above and its error or hint below. */
export function Field({
  label,
  hint,
  errorMessage,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const invalidFields = useContext(InvalidFieldsContext);
  const viewRef = useRef<View>(null);

  useEffect(() => {
    const view = viewRef.current;
    if (!view || !errorMessage) {
      return undefined;
    }
    invalidFields?.add(view);
    return () => {
      invalidFields?.delete(view);
    };
  }, [errorMessage, invalidFields]);

  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
      <AppText variant="label">{label}</AppText>
      {children}
      {errorMessage ? (
        <View role="alert" aria-live="polite" style={styles.error}>
          <Icon name="alert-circle-outline" size={18} color={colors.error} />
          <AppText variant="bodySmall" color="error" style={styles.errorText}>
            {errorMessage}
          </AppText>
        </View>
      ) : null}
      {hint && !errorMessage ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

/** Returns the style of the outlined box around a field's value. */
export function useFieldBoxStyle(
  hasError: boolean,
  isFocused = false,
): StyleProp<ViewStyle> {
  const { colors } = useTheme();
  return [
    styles.box,
    { backgroundColor: colors.surface, borderColor: colors.border },
    isFocused && { borderColor: colors.primary },
    hasError && { borderColor: colors.error },
  ];
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 52,
    paddingHorizontal: 14,
    borderWidth: 1.5,
    borderRadius: RADIUS.small,
  },
  error: { flexDirection: 'row', gap: SPACING.xs },
  errorText: { flex: 1 },
});
