import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { getSubjectAppearance } from '@/constants/subjects';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';
import { countDaysBetween, type CalendarDate } from '@/lib/dates/calendar-date';
import { capitalizeFirstLetter, formatLongDate } from '@/lib/dates/format-date';
import type { PlannerItem } from '@/lib/planner/planner-types';

type ItemSummaryProps = { item: PlannerItem; today: CalendarDate };

function ItemStatus({ item, today }: ItemSummaryProps): ReactElement {
  const { t } = useTranslation('planner');
  const styles = useStyles();
  const dayCount = countDaysBetween(today, item.due_date);
  const isOverdue = !item.done && dayCount < 0 && item.type === 'homework';

  function getLabel(): string {
    if (item.done) return t('item.done');
    if (dayCount > 0) return t('item.daysLeft', { count: dayCount });
    if (dayCount === 0) return capitalizeFirstLetter(t('day.today'));
    return t(isOverdue ? 'item.overdue' : 'item.past');
  }

  return (
    <View style={styles.status}>
      {item.done && <Icon name="checkmark-circle" size={14} color="success" />}
      <AppText variant="chip" color={isOverdue ? 'danger' : 'text'}>
        {getLabel()}
      </AppText>
    </View>
  );
}

/** The top card of an item's detail, in the colour of its subject. */
export function ItemSummary({ item, today }: ItemSummaryProps): ReactElement {
  const { t } = useTranslation('planner');
  const styles = useStyles();
  const { label, tone, icon } = getSubjectAppearance(item.subject);

  return (
    <Card tone={tone} style={styles.card}>
      <View style={styles.topRow}>
        <View style={styles.iconTile}>
          <Icon name={icon} size={22} color={tone} />
        </View>
        <AppText variant="bodyStrong" color={tone} style={styles.subject}>
          {label}
        </AppText>
        <ItemStatus item={item} today={today} />
      </View>
      <AppText role="heading" variant="hero" selectable>
        {item.title}
      </AppText>
      <View style={styles.dateRow}>
        <Icon name="calendar-outline" size={18} color={tone} />
        <AppText color={tone} style={styles.date}>
          {t('item.due', { date: formatLongDate(item.due_date) })}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    card: { gap: SPACING.md, padding: SPACING.xl, borderRadius: RADII.hero },
    topRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
    iconTile: { padding: 10, borderRadius: RADII.tile, backgroundColor: colors.card },
    subject: { flexGrow: 1, flexShrink: 1 },
    status: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.xs,
      paddingHorizontal: 10,
      paddingVertical: 3,
      borderRadius: RADII.pill,
      backgroundColor: colors.card,
    },
    dateRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    date: { flex: 1 },
  }),
);
