import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IllustrationName } from '../theme/illustrations';
import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { FONTS, MAX_BAR_FONT_SCALE } from '../theme/typography';
import { AppText } from './AppText';
import { Illustration } from './Illustration';
import { Touchable } from './Touchable';

interface PictureTabsProps<Value> {
  tabs: readonly {
    value: Value;
    label: string;
    illustration: IllustrationName;
  }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function PictureTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: PictureTabsProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="tablist" style={styles.row}>
      {tabs.map(tab => {
        const isSelected = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            style={styles.tab}
          >
            <Illustration name={tab.illustration} size={30} />
            <View
              style={[
                styles.underline,
                isSelected && { borderBottomColor: colors.text },
              ]}
            >
              <AppText
                variant="caption"
                color={isSelected ? 'text' : 'textSecondary'}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                style={isSelected && styles.selectedLabel}
              >
                {tab.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  underline: {
    paddingBottom: SPACING.xs,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selectedLabel: { fontFamily: FONTS.bold },
});
