import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { DURATIONS_MS, RADII, SIZES, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';
import type { QuizQuestion } from '@/lib/chapter/types';

import { QuizExplanation } from './quiz-explanation';

type QuizFeedbackProps = {
  question: QuizQuestion;
  isCorrect: boolean;
  isLast: boolean;
  onContinue: () => void;
};

/** The panel under an answered question. It extends beneath the home bar. */
export function QuizFeedback({
  question,
  isCorrect,
  isLast,
  onContinue,
}: QuizFeedbackProps): ReactElement {
  const { t } = useTranslation(['study', 'common']);
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const verdict = t(isCorrect ? 'quiz.correct' : 'quiz.wrong');

  useEffect(() => AccessibilityInfo.announceForAccessibility(verdict), [verdict]);

  return (
    <Animated.View
      entering={FadeInDown.duration(DURATIONS_MS.normal)}
      style={[styles.panel, { marginBottom: -bottom, paddingBottom: bottom + SPACING.lg }]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <AppText role="heading" variant="section" color={isCorrect ? 'success' : 'danger'}>
          {verdict}
        </AppText>
        <QuizExplanation question={question} />
      </ScrollView>
      <Button
        label={t(isLast ? 'quiz.showScore' : 'common:actions.continue')}
        onPress={onContinue}
      />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    panel: {
      maxHeight: '55%',
      gap: SPACING.md,
      paddingHorizontal: SIZES.gutter,
      paddingTop: SPACING.xl,
      borderTopLeftRadius: RADII.sheet,
      borderTopRightRadius: RADII.sheet,
      borderWidth: 1,
      borderBottomWidth: 0,
      borderColor: colors.divider,
      backgroundColor: colors.card,
    },
    content: { gap: SPACING.sm },
  }),
);
