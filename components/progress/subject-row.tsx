import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SubjectTile } from '@/components/ui/icon-tile';
import { ProgressBar } from '@/components/ui/progress';
import { getSubjectAppearance } from '@/constants/subjects';
import { SPACING } from '@/constants/theme';

type SubjectRowProps = PropsWithChildren<{
  subject: string;
  /** A percentage, or null before the first quiz. */
  quizAverage: number | null;
  detail: string;
}>;

/** One subject's quiz average, for a `ListGroup`. */
export function SubjectRow({
  subject,
  quizAverage,
  detail,
  children,
}: SubjectRowProps): ReactElement {
  const { t } = useTranslation('progress');
  const { label, tone } = getSubjectAppearance(subject);
  return (
    <View style={styles.row}>
      <SubjectTile subject={subject} />
      <View style={styles.content}>
        <View style={styles.heading}>
          <AppText variant="bodyStrong" style={styles.label}>
            {label}
          </AppText>
          <AppText variant="supporting" color="muted">
            {quizAverage === null
              ? t('subjects.noQuiz')
              : t('subjects.quizAverage', { average: quizAverage })}
          </AppText>
        </View>
        {quizAverage !== null && (
          <ProgressBar tone={tone} value={quizAverage / 100} label={label} />
        )}
        <AppText variant="supporting" color="muted">
          {detail}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  content: { flex: 1, gap: SPACING.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  label: { flexShrink: 1 },
});
