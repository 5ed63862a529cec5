import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { RADIUS, SHADOWS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { INPUT_TYPOGRAPHY, MAX_FONT_SCALE } from '../theme/typography';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

interface SearchBoxProps {
  label: string;
  value: string;
  onChange: (keyword: string) => void;
  autoFocus?: boolean;
}

export function SearchBox({
  label,
  value,
  onChange,
  autoFocus,
}: SearchBoxProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.pill,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <Icon name="magnify" size={22} color={colors.textSecondary} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          color={colors.textSecondary}
          accessibilityLabel={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

/** Looks like a `SearchBox`, and opens a screen that has one. */
export function SearchButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      onPress={onPress}
      style={[
        styles.pill,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <Icon name="magnify" size={22} color={colors.textSecondary} />
      <AppText color="textSecondary" style={styles.buttonLabel}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 48,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
    boxShadow: SHADOWS.card,
  },
  input: {
    ...INPUT_TYPOGRAPHY,
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: 0,
  },
  buttonLabel: { flex: 1 },
});
