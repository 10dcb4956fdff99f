import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { PressableScale } from '@/components/ui/pressable-scale';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';
import type { Schema } from '@/lib/api/api-request';
import {
  formatPoints,
  listMarkChoices,
  type PredictiveMark,
} from '@/lib/predictive-test/predictive-test';

type PaperQuestionProps = {
  question: Schema<'PredictiveQuestion'>;
  answer: Schema<'PredictiveAnswer'> | undefined;
  /** Undefined until the answer is revealed. */
  mark: PredictiveMark | undefined;
  onMark: (mark: PredictiveMark) => void;
};

function WorkedAnswer({ answer }: { answer: Schema<'PredictiveAnswer'> }): ReactElement {
  const { t } = useTranslation('predictive');
  const styles = useStyles();
  return (
    <Card tone="success" style={styles.answer}>
      <AppText variant="overline" color="success">
        {t('paper.correction')}
      </AppText>
      <AppText>{answer.worked_answer}</AppText>
      {answer.marking_scheme.length > 0 && (
        <AppText variant="overline" color="success" style={styles.schemeTitle}>
          {t('paper.scheme')}
        </AppText>
      )}
      {answer.marking_scheme.map((criterion, index) => (
        <View key={index} style={styles.row}>
          <Icon name="checkmark" size={16} color="success" />
          <AppText variant="supporting" style={styles.fill}>
            {criterion}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

function MarkPicker({ question, mark, onMark }: Omit<PaperQuestionProps, 'answer'>): ReactElement {
  const { t } = useTranslation('predictive');
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={t('paper.markQuestion', { number: question.n })}
      style={styles.picker}
    >
      <AppText variant="supportingStrong">{t('paper.yourMark')}</AppText>
      <View style={styles.choices}>
        {listMarkChoices(question.points).map((points) => {
          const isSelected = points === mark?.points;
          return (
            <PressableScale
              key={points}
              role="radio"
              aria-checked={isSelected}
              aria-label={t('paper.markValue', {
                points: formatPoints(points),
                total: formatPoints(question.points),
              })}
              haptic="selection"
              style={[styles.choice, isSelected && styles.selectedChoice]}
              onPress={() => onMark({ n: question.n, points })}
            >
              <AppText variant="bodyStrong" color={isSelected ? 'onPrimary' : 'text'}>
                {formatPoints(points)}
              </AppText>
            </PressableScale>
          );
        })}
      </View>
    </View>
  );
}

export function PaperQuestion({ answer, ...props }: PaperQuestionProps): ReactElement {
  const { question, mark, onMark } = props;
  const { t } = useTranslation('predictive');
  const styles = useStyles();
  return (
    <View style={styles.question}>
      {question.heading !== '' && (
        <AppText role="heading" variant="section" style={styles.heading}>
          {question.heading}
        </AppText>
      )}
      <View style={styles.row}>
        <AppText variant="bodyStrong">{question.n}.</AppText>
        <AppText style={styles.fill}>{question.prompt}</AppText>
        <AppText variant="supportingStrong" color="muted" style={styles.points}>
          {t('paper.points', { count: question.points, points: formatPoints(question.points) })}
        </AppText>
      </View>
      {mark && answer ? (
        <>
          <WorkedAnswer answer={answer} />
          <MarkPicker {...props} />
        </>
      ) : (
        <Button
          compact
          variant="tinted"
          icon="eye-outline"
          label={t('paper.reveal')}
          aria-label={t('paper.revealQuestion', { number: question.n })}
          style={styles.revealButton}
          onPress={() => onMark({ n: question.n })}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    question: { gap: SPACING.md },
    heading: { paddingBottom: SPACING.xs, borderBottomWidth: 1, borderBottomColor: colors.divider },
    row: { flexDirection: 'row', gap: SPACING.sm },
    fill: { flex: 1 },
    points: { marginTop: 2 },
    revealButton: { alignSelf: 'flex-end' },
    answer: { gap: SPACING.xs, padding: SPACING.md, borderRadius: RADII.tile },
    schemeTitle: { marginTop: SPACING.sm },
    picker: { gap: 6 },
    choices: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
    choice: {
      flexGrow: 1,
      minWidth: SIZES.touchTarget,
      minHeight: SIZES.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.tile,
      borderWidth: 1,
      borderColor: colors.inputBorder,
    },
    selectedChoice: { borderColor: colors.primary, backgroundColor: colors.primary },
  }),
);
