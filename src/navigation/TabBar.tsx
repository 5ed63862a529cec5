import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useTheme } from '../theme/theme';
import { FONTS, MAX_BAR_FONT_SCALE } from '../theme/typography';
import type { TabParamList } from '../types/navigation';

const TAB_ICONS: Record<
  keyof TabParamList,
  { selected: IconName; unselected: IconName }
> = {
  Home: { selected: 'home-variant', unselected: 'home-variant-outline' },
  City: { selected: 'city-variant', unselected: 'city-variant-outline' },
  Map: { selected: 'map', unselected: 'map-outline' },
  Diary: { selected: 'book-heart', unselected: 'book-heart-outline' },
  Vaccines: { selected: 'shield-plus', unselected: 'shield-plus-outline' },
};

/** iOS has no trait for `tablist`, and `role` would override `accessibilityRole`. */
const BAR_ROLE_PROPS = Platform.select<ViewProps>({
  ios: { accessibilityRole: 'tabbar' },
  default: { role: 'tablist' },
});

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function handleTabPress({ key, name, params }: Route<string>): void {
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name, params);
  }

  return (
    <View
      {...BAR_ROLE_PROPS}
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderTopColor: colors.divider,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => handleTabPress(route)}
            style={styles.tab}
          >
            <Icon
              name={TAB_ICONS[name][isSelected ? 'selected' : 'unselected']}
              size={26}
              color={colors[color]}
            />
            <AppText
              variant="badge"
              color={color}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={!isSelected && styles.unselectedLabel}
            >
              {t(`common.tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 58,
  },
  unselectedLabel: { fontFamily: FONTS.medium },
});
