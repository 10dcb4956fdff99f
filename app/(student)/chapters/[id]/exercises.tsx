import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyWorkshop } from '@/components/chapter/study/empty-workshop';
import { ExercisePicker } from '@/components/chapter/study/exercise-picker';
import { ExerciseView } from '@/components/chapter/study/exercise-view';
import { ScoreSummary } from '@/components/chapter/study/score-summary';
import { Button } from '@/components/ui/button';
import { navigateBack, StackHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { useOpenChapter } from '@/contexts/chapter-context';
import { useExercises } from '@/hooks/chapter/use-exercises';
import { countSolvedExercises } from '@/lib/chapter/exercise-order';

export default function ExercisesScreen(): ReactElement {
  const { t } = useTranslation('study');
  const { chapter, studySet } = useOpenChapter();
  const { exercises } = studySet;
  const { currentExercise, isCreatingVariant, selectExercise, markExercise, createVariant } =
    useExercises(exercises);

  if (exercises.length === 0) return <EmptyWorkshop workshop="exercises" chapterId={chapter.id} />;

  const solvedCount = countSolvedExercises(exercises);
  const position = exercises.findIndex((exercise) => exercise === currentExercise) + 1;
  const header = (
    <>
      <StackHeader
        leadingButton="close"
        title={
          currentExercise
            ? t('exercises.position', { position, total: exercises.length })
            : t('exercises.title')
        }
        subtitle={chapter.title}
      />
      <ExercisePicker
        exercises={exercises}
        currentId={currentExercise?.id}
        onSelect={selectExercise}
      />
    </>
  );

  if (!currentExercise) {
    return (
      <Screen
        header={header}
        contentStyle={styles.centered}
        footer={<Button label={t('finish')} onPress={navigateBack} />}
      >
        <ScoreSummary
          score={solvedCount}
          total={exercises.length}
          message={t('exercises.summary', { count: solvedCount })}
        />
      </Screen>
    );
  }
  return (
    <Screen scrollable={false} header={header}>
      <ExerciseView
        key={currentExercise.id}
        exercise={currentExercise}
        subject={chapter.subject}
        isCreatingVariant={isCreatingVariant}
        onCreateVariant={() => createVariant(currentExercise)}
        onMark={(status) => markExercise(currentExercise, status)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ centered: { justifyContent: 'center' } });
