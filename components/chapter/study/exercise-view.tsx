import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SubjectBadge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SCREEN_CONTENT_STYLE } from '@/components/ui/screen';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';
import { splitAnswerSteps } from '@/lib/chapter/exercise-order';
import type { Exercise } from '@/lib/chapter/types';

import { AnswerButtons } from './answer-buttons';

type ExerciseViewProps = {
  exercise: Exercise;
  subject: string;
  isCreatingVariant: boolean;
  onCreateVariant: () => void;
  onMark: (status: Exercise['status']) => void;
};

function AnswerSteps({ steps }: { steps: readonly string[] }): ReactElement {
  const { t } = useTranslation('study');
  const styles = useStyles();
  return (
    <Card tone="primary" aria-live="polite" style={styles.card}>
      <AppText role="heading" variant="overline" color="primary">
        {t('exercises.answer')}
      </AppText>
      {steps.map((step, index) => (
        <View key={index} style={styles.step}>
          <View style={styles.bullet} />
          <AppText selectable style={styles.stepText}>
            {step}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

/** A statement, and its answer one step at a time. Remount it for each exercise. */
export function ExerciseView({
  exercise,
  subject,
  isCreatingVariant,
  onCreateVariant,
  onMark,
}: ExerciseViewProps): ReactElement {
  const { t } = useTranslation('study');
  const styles = useStyles();
  const scrollView = useRef<ScrollView>(null);
  const [shownCount, setShownCount] = useState(0);
  const steps = splitAnswerSteps(exercise.answer);

  return (
    <>
      <ScrollView
        ref={scrollView}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        onContentSizeChange={() => shownCount > 0 && scrollView.current?.scrollToEnd()}
      >
        <Card style={styles.card}>
          <SubjectBadge subject={subject} style={styles.leading} />
          <AppText selectable style={styles.statement}>
            {exercise.statement}
          </AppText>
          {exercise.has_variants && (
            <Button
              compact
              variant="tinted"
              icon="dice-outline"
              label={t('exercises.variant')}
              loading={isCreatingVariant}
              onPress={onCreateVariant}
              style={styles.leading}
            />
          )}
        </Card>
        {shownCount > 0 ? (
          <AnswerSteps steps={steps.slice(0, shownCount)} />
        ) : (
          <AppText variant="supporting" color="muted" align="center">
            {t('exercises.hint')}
          </AppText>
        )}
      </ScrollView>
      <View style={styles.footer}>
        {shownCount > 0 && shownCount < steps.length - 1 && (
          <Button
            variant="plain"
            label={t('exercises.showAll')}
            onPress={() => setShownCount(steps.length)}
          />
        )}
        {shownCount < steps.length ? (
          <Button
            icon={shownCount === 0 ? 'eye-outline' : 'arrow-down'}
            label={t(shownCount === 0 ? 'exercises.showAnswer' : 'exercises.nextStep')}
            haptic="light"
            onPress={() => setShownCount(shownCount + 1)}
          />
        ) : (
          <AnswerButtons
            redoLabel={t('exercises.redo')}
            successLabel={t('exercises.solved')}
            onRedo={() => onMark('redo')}
            onSuccess={() => onMark('solved')}
          />
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    card: { gap: SPACING.md, padding: 18, borderRadius: RADII.hero },
    leading: { alignSelf: 'flex-start' },
    statement: { fontSize: 18, lineHeight: 27 },
    step: { flexDirection: 'row', gap: SPACING.md },
    bullet: { width: 3, borderRadius: RADII.pill, backgroundColor: colors.primary },
    stepText: { flex: 1, fontSize: 16, lineHeight: 24 },
    footer: {
      gap: SPACING.xs,
      paddingHorizontal: SIZES.gutter,
      paddingTop: SPACING.sm,
      paddingBottom: SPACING.lg,
    },
  }),
);
