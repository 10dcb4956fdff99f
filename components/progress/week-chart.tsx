import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import { formatDate } from '@/lib/dates/format-date';
import type { Progress } from '@/lib/progress/progress-collection';

const MIN_BAR_HEIGHT = 6;
const MAX_BAR_HEIGHT = 64;
/** The chart's scale is at least this, so that one short session does not fill it. */
const MIN_SCALE_POINTS = 30;
const LABEL_MAX_FONT_SCALE = 1.3;

type WeekChartProps = { progress: Progress; today: CalendarDate };

function Total({ caption, value }: { caption: string; value: string }): ReactElement {
  return (
    <View accessible>
      <AppText variant="supporting" color="muted">
        {caption}
      </AppText>
      <AppText variant="section">{value}</AppText>
    </View>
  );
}

export function WeekChart({ progress: { week, daily_cap }, today }: WeekChartProps): ReactElement {
  const { t } = useTranslation('progress');
  const styles = useStyles();
  const scalePoints = Math.max(MIN_SCALE_POINTS, ...week.map(({ points }) => points));
  const weekPoints = week.reduce((sum, { points }) => sum + points, 0);
  const todayPoints = week.find(({ date }) => date === today)?.points;

  return (
    <Card style={styles.card}>
      <View style={styles.totals}>
        <Total caption={t('week.total')} value={t('points', { count: weekPoints })} />
        {todayPoints !== undefined && (
          <Total
            caption={t('week.today')}
            value={t('week.todayOfCap', { points: todayPoints, cap: daily_cap })}
          />
        )}
      </View>
      <View style={styles.days}>
        {week.map(({ date, points }) => {
          const isToday = date === today;
          const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * points) / scalePoints);
          const labelProps = {
            variant: isToday ? 'supportingStrong' : 'supporting',
            color: isToday ? 'primary' : 'muted',
            maxFontSizeMultiplier: LABEL_MAX_FONT_SCALE,
          } as const;
          return (
            <View
              key={date}
              accessible
              role="img"
              aria-label={t('week.day', { day: formatDate(date, 'EEEE'), count: points })}
              style={styles.day}
            >
              {points > 0 && <AppText {...labelProps}>{points}</AppText>}
              <View
                style={[
                  styles.bar,
                  points > 0 && (isToday ? styles.todayBar : styles.pastBar),
                  { height },
                ]}
              />
              <AppText {...labelProps}>{formatDate(date, 'EEEEE')}</AppText>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    card: { gap: SPACING.sm, paddingVertical: SPACING.md },
    totals: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      columnGap: SPACING.md,
    },
    days: { flexDirection: 'row', alignItems: 'flex-end' },
    day: { flex: 1, alignItems: 'center', gap: SPACING.xs },
    bar: {
      width: '62%',
      maxWidth: 36,
      borderRadius: RADII.tile - SPACING.xs,
      backgroundColor: colors.tint,
    },
    pastBar: { backgroundColor: colors.primary, opacity: 0.7 },
    todayBar: { backgroundColor: colors.primary },
  }),
);
