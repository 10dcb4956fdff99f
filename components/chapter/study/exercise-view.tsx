import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SubjectBadge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SCREEN_CONTENT_STYLE } from '@/components/ui/screen';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { splitAnswerSteps } from '@/lib/chapter/exercise-order';
import type { Exercise } from '@/lib/chapter/types';

import { AnswerButtons } from './answer-buttons';
import { AnswerSteps } from './answer-steps';

type ExerciseViewProps = {
  exercise: Exercise;
  subject: string;
  isCreatingVariant: boolean;
  onCreateVariant: () => void;
  onMark: (status: Exercise['status']) => void;
};

/** A statement, and its answer one step at a time. Remount it for each exercise. */
export function ExerciseView({
  exercise,
  subject,
  isCreatingVariant,
  onCreateVariant,
  onMark,
}: ExerciseViewProps): ReactElement {
  const { t } = useTranslation('study');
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
        <AnswerSteps steps={steps} shownCount={shownCount} />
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

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: 18, borderRadius: RADII.hero },
  leading: { alignSelf: 'flex-start' },
  statement: { fontSize: 18, lineHeight: 27 },
  footer: {
    gap: SPACING.xs,
    paddingHorizontal: SIZES.gutter,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.lg,
  },
});
