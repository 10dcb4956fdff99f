import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';
import type { Chapter } from '@/lib/chapter/types';
import {
  computeScore,
  findMark,
  formatPoints,
  sumPoints,
  type PredictiveMark,
  type PredictiveTest,
} from '@/lib/predictive-test/predictive-test';

import { PaperQuestion } from './paper-question';

type ExamPaperProps = {
  test: PredictiveTest;
  chapter: Chapter;
  onMark: (mark: PredictiveMark) => void;
};

/** The questions, laid out as a teacher's paper, with the mark's box in its corner. */
export function ExamPaper({ test, chapter, onMark }: ExamPaperProps): ReactElement {
  const { t } = useTranslation('predictive');
  const styles = useStyles();
  const score = computeScore(test);
  const details = [
    chapter.subject,
    test.duration_min > 0 && t('paper.duration', { minutes: test.duration_min }),
  ];
  return (
    <Card style={styles.paper}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Badge tone="ochre" icon="sparkles" label={t('paper.practice')} style={styles.badge} />
          <AppText role="heading" variant="hero">
            {chapter.title}
          </AppText>
          <AppText variant="supporting" color="muted">
            {details.filter(Boolean).join(' · ')}
          </AppText>
        </View>
        <View style={styles.markBox}>
          <AppText variant="hero" color="danger">
            {score === undefined ? '…' : formatPoints(score)}
          </AppText>
          <AppText variant="supportingStrong" style={styles.total}>
            {formatPoints(sumPoints(test.questions))}
          </AppText>
        </View>
      </View>
      {test.questions.map((question, index) => (
        <PaperQuestion
          key={question.n}
          question={question}
          answer={test.answers[index]}
          mark={findMark(test, question.n)}
          onMark={onMark}
        />
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    paper: { gap: SPACING.xl, borderRadius: RADII.tile },
    header: {
      flexDirection: 'row',
      alignItems: 'flex-start',
      gap: SPACING.md,
      paddingBottom: SPACING.lg,
      borderBottomWidth: 2,
      borderBottomColor: colors.text,
    },
    titles: { flex: 1, gap: SPACING.xs },
    badge: { alignSelf: 'flex-start' },
    markBox: {
      minWidth: 64,
      alignItems: 'center',
      gap: 2,
      padding: SPACING.sm,
      borderRadius: 6,
      borderWidth: 1.5,
      borderColor: colors.text,
    },
    total: {
      alignSelf: 'stretch',
      paddingTop: 2,
      borderTopWidth: 1.5,
      borderTopColor: colors.text,
      textAlign: 'center',
    },
  }),
);
