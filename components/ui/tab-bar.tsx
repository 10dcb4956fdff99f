import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { PressableScale } from '@/components/ui/pressable-scale';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/contexts/theme-context';

const ICON_SIZE = 22;

/** The `tabBar` of a bottom tab navigator. It reads each screen's `title` and `tabBarIcon` options. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}
    >
      {state.routes.map((route, index) => {
        const { title = route.name, tabBarIcon } = descriptors[route.key]?.options ?? {};
        const focused = index === state.index;

        function selectTab(): void {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!focused && !event.defaultPrevented) navigation.navigate(route.name, route.params);
        }

        return (
          <PressableScale
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={focused}
            haptic="selection"
            onPress={selectTab}
            style={[styles.tab, focused && styles.focusedTab]}
          >
            {tabBarIcon?.({
              focused,
              size: ICON_SIZE,
              color: focused ? colors.primary : colors.muted,
            })}
            <AppText variant="tab" color={focused ? 'primary' : 'muted'} numberOfLines={1}>
              {title}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      justifyContent: 'space-around',
      paddingTop: 6,
      paddingHorizontal: 6,
      borderTopWidth: 1,
      borderTopColor: colors.divider,
      backgroundColor: colors.card,
    },
    // Tabs share the width equally, except that the longest label keeps its own on a narrow phone.
    tab: {
      minWidth: '19%',
      minHeight: 52,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      paddingHorizontal: 2,
      borderRadius: RADII.button,
    },
    focusedTab: { backgroundColor: colors.tint },
  }),
);
