import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  createContext,
  useContext,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_BUTTON_CLEARANCE } from '@/components/ui/floating-button';
import { FormScrollView } from '@/components/ui/form-scroll-view';
import { KeyboardPaddingView } from '@/components/ui/keyboard-padding-view';
import { PullToRefresh } from '@/components/ui/pull-to-refresh';
import { SIZES, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';

type ScreenProps = {
  /** A `TabHeader` or a `StackHeader`, pinned above the content. */
  header?: ReactNode;
  /** Pinned under the content and above the keyboard. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
  /** Pass false when the child is a virtualised list, and give that list `SCREEN_CONTENT_STYLE`. */
  scrollable?: boolean;
  /** Enables pull to refresh; the indicator stays until the promise settles. */
  onRefresh?: () => Promise<unknown>;
  contentStyle?: StyleProp<ViewStyle>;
} & PropsWithChildren;

/** The gutters and spacing of a screen's content, as a `contentContainerStyle`. */
export const SCREEN_CONTENT_STYLE: ViewStyle = {
  flexGrow: 1,
  gap: SPACING.md,
  paddingHorizontal: SIZES.gutter,
  paddingTop: SPACING.xs,
  paddingBottom: SPACING.xxl,
};

/** The app-wide banner that every `Screen` shows under the status bar. */
export const ScreenBannerContext = createContext<ReactNode>(null);

export function Screen({
  header,
  footer,
  floatingButton,
  scrollable = true,
  onRefresh,
  contentStyle,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const banner = useContext(ScreenBannerContext);
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;

  return (
    <View
      style={[
        styles.screen,
        { paddingBottom: bottomInset, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <KeyboardPaddingView style={[styles.column, { paddingTop: insets.top }]}>
        {banner}
        {header}
        <View style={styles.body}>
          {scrollable ? (
            <FormScrollView
              showsVerticalScrollIndicator={false}
              refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
              contentContainerStyle={[
                SCREEN_CONTENT_STYLE,
                Boolean(floatingButton) && styles.floatingButtonClearance,
                contentStyle,
              ]}
            >
              {children}
            </FormScrollView>
          ) : (
            <View style={[styles.body, contentStyle]}>{children}</View>
          )}
          {floatingButton}
        </View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardPaddingView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    column: { flex: 1, width: '100%', maxWidth: SIZES.maxContentWidth, alignSelf: 'center' },
    body: { flex: 1 },
    floatingButtonClearance: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
    footer: {
      gap: SPACING.sm,
      paddingHorizontal: SIZES.gutter,
      paddingTop: SPACING.md,
      paddingBottom: SPACING.lg,
    },
  }),
);
