import {
  Children,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { PressableScale, type PressableScaleProps } from '@/components/ui/pressable-scale';
import { SectionHeader } from '@/components/ui/section-header';
import type { IconName } from '@/constants/icons';
import { SPACING, type ToneName } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';

export type ListRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: ToneName;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** The current value of a setting. */
  value?: string;
  /** Replaces the chevron of a pressable row; null shows nothing. */
  trailing?: ReactNode;
  destructive?: boolean;
} & Omit<PressableScaleProps, 'children'>;

/** A row without a background: put it in a `ListGroup`, or use `CardRow`. */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  destructive = false,
  style,
  ...pressableProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const hasChevron = trailing === undefined && pressableProps.onPress !== undefined;
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={destructive ? 'danger' : tone} />)}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={destructive ? 'danger' : 'text'} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="supporting" color="muted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText color="muted" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {hasChevron ? <Icon name="chevron-forward" size={18} color="muted" /> : trailing}
    </>
  );

  if (!pressableProps.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <PressableScale
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      style={[styles.row, style]}
      {...pressableProps}
    >
      {content}
    </PressableScale>
  );
}

/** One row on a card of its own. */
export function CardRow(rowProps: ListRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <ListRow {...rowProps} />
    </Card>
  );
}

/** Rows on one card, with dividers, under an optional heading. */
export function ListGroup({
  title,
  children,
}: PropsWithChildren<{ title?: string }>): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title ? <SectionHeader variant="overline" title={title} /> : null}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <View key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    row: {
      minHeight: 56,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      paddingHorizontal: 14,
      paddingVertical: SPACING.md,
    },
    texts: { flex: 1 },
    value: { maxWidth: '40%' },
    group: { gap: SPACING.sm },
    card: { padding: 0 },
    divider: {
      height: StyleSheet.hairlineWidth,
      marginHorizontal: 14,
      backgroundColor: colors.divider,
    },
  }),
);
