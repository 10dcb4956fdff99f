import { router } from 'expo-router';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { SIZES, SPACING } from '@/constants/theme';

type HeaderProps = {
  title?: string;
  subtitle?: string;
  /** `IconButton`s, shown on the right. */
  actions?: ReactNode;
};

type StackHeaderProps = {
  leadingButton?: 'back' | 'close';
  onBack?: () => void;
} & HeaderProps &
  PropsWithChildren;

/** Leaves the screen, for the home screen when a link opened it with no history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

function HeaderTitles({
  title,
  subtitle,
  variant,
}: HeaderProps & { variant: 'title' | 'section' }): ReactElement {
  return (
    <View style={styles.titles}>
      {title ? (
        <AppText role="heading" variant={variant} numberOfLines={2}>
          {title}
        </AppText>
      ) : null}
      {subtitle ? (
        <AppText variant="supporting" color="muted" numberOfLines={2}>
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}

/** The large title of a tab or a home screen. */
export function TabHeader({ title, subtitle, actions }: HeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <HeaderTitles variant="title" title={title} subtitle={subtitle} />
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

/** The header of a pushed screen. `children`, such as a progress bar, replace the titles. */
export function StackHeader({
  title,
  subtitle,
  actions,
  leadingButton = 'back',
  onBack = navigateBack,
  children,
}: StackHeaderProps): ReactElement {
  const { t } = useTranslation('common');
  return (
    <View style={styles.header}>
      <IconButton
        icon={leadingButton === 'back' ? 'chevron-back' : 'close'}
        label={t(`actions.${leadingButton}`)}
        onPress={onBack}
      />
      {children ? (
        <View style={styles.titles}>{children}</View>
      ) : (
        <HeaderTitles variant="section" title={title} subtitle={subtitle} />
      )}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SIZES.gutter,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
  },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
