import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { CardRow, ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { SectionHeader } from '@/components/ui/section-header';
import { SkeletonList } from '@/components/ui/skeleton';
import { createThemedStyles } from '@/contexts/theme-context';
import { useProfile } from '@/hooks/account/use-profile';
import { useTestChapter } from '@/hooks/chapter/use-test-chapter';
import { useToday } from '@/hooks/dates/use-now';
import { useCollection } from '@/hooks/sync/use-collection';
import { getStudySetCollection } from '@/lib/chapter/collections';
import { listSessionSteps, type SessionStep } from '@/lib/chapter/session-steps';
import type { Chapter } from '@/lib/chapter/types';
import { getErrorText } from '@/lib/i18n/error-text';
import type { PlannerItem } from '@/lib/planner/planner-types';

import { ChapterLinkPrompt } from './chapter-link-prompt';

const STEP_APPEARANCES = {
  lesson: { icon: 'document-text', path: 'lesson' },
  flashcards: { icon: 'albums', path: 'flashcards?scope=all' },
  quiz: { icon: 'help-circle', path: 'quiz' },
} as const;

function ChapterSteps({ chapter }: { chapter: Chapter }): ReactElement {
  const { t } = useTranslation('chapter');
  const styles = useStyles();
  const today = useToday();
  const timeZone = useProfile().time_zone;
  const [isLessonRead, setIsLessonRead] = useState(false);
  const { data: studySet, error } = useCollection(getStudySetCollection(chapter.id));

  if (!studySet) {
    return error ? (
      <Notice tone="warning" message={getErrorText(error)} />
    ) : (
      <SkeletonList rowCount={3} />
    );
  }

  const steps = listSessionSteps(studySet, { today, timeZone, isLessonRead });
  const nextStep = steps.find((step) => !step.isDone);

  function openStep({ kind }: SessionStep): void {
    if (kind === 'lesson') setIsLessonRead(true);
    router.navigate(`/chapters/${chapter.id}/${STEP_APPEARANCES[kind].path}`);
  }

  return (
    <>
      {steps.map((step) => {
        const title = t(`programme.${step.kind}.title`);
        const subtitle = t(`programme.${step.kind}.count`, {
          count: step.count,
          title: chapter.title,
        });
        return (
          <Card key={step.kind} style={[styles.step, step === nextStep && styles.nextStep]}>
            <ListRow
              icon={STEP_APPEARANCES[step.kind].icon}
              title={title}
              subtitle={subtitle}
              aria-label={[title, subtitle, ...(step.isDone ? [t('programme.done')] : [])].join(
                ', ',
              )}
              trailing={
                step.isDone ? <Icon name="checkmark-circle" size={26} color="primary" /> : undefined
              }
              onPress={() => openStep(step)}
            />
          </Card>
        );
      })}
      {studySet.flashcards.length === 0 && (
        <CardRow
          icon="albums"
          title={chapter.title}
          subtitle={t('programme.noCards')}
          onPress={() => router.navigate(`/chapters/${chapter.id}`)}
        />
      )}
    </>
  );
}

/** The work of a review session: the lesson, cards and quiz of its test's chapter. */
export function SessionProgramme({ test }: { test: PlannerItem }): ReactElement {
  const { t } = useTranslation('chapter');
  const testChapter = useTestChapter(test);
  return (
    <>
      <SectionHeader title={t('programme.title')} />
      {testChapter.linkedChapter ? (
        <ChapterSteps chapter={testChapter.linkedChapter} />
      ) : (
        <>
          <AppText color="muted">{t('programme.noChapter')}</AppText>
          <ChapterLinkPrompt {...testChapter} />
        </>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    step: { padding: 1 },
    nextStep: { padding: 0, borderWidth: 2, borderColor: colors.primary },
  }),
);
