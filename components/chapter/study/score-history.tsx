import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress';
import { SPACING } from '@/constants/theme';
import type { QuizAttempt } from '@/lib/chapter/types';
import { capitalizeFirstLetter, formatLongDate } from '@/lib/dates/format-date';
import { toWallClock } from '@/lib/dates/time-zone';

type ScoreHistoryProps = { attempts: readonly QuizAttempt[]; timeZone: string };

export function ScoreHistory({ attempts, timeZone }: ScoreHistoryProps): ReactElement {
  const { t } = useTranslation('study');
  return (
    <Card style={styles.card}>
      {attempts.length === 0 && <AppText color="muted">{t('questions.noScores')}</AppText>}
      {attempts.map(({ id, score, total, created_at }) => (
        <View key={id} style={styles.attempt}>
          <View style={styles.row}>
            <AppText variant="supporting" color="muted" style={styles.date}>
              {capitalizeFirstLetter(formatLongDate(toWallClock(created_at, timeZone).date))}
            </AppText>
            <AppText variant="bodyStrong">{`${score}/${total}`}</AppText>
          </View>
          <ProgressBar value={score / total} label={t('score', { score, total })} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  attempt: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  date: { flex: 1 },
});
