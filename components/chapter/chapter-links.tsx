import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardRow, ListGroup, ListRow } from '@/components/ui/list-row';
import { formatTestCountdown } from '@/lib/chapter/chapter-labels';
import type { StudySet } from '@/lib/chapter/types';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import type { PlannerItem } from '@/lib/planner/planner-types';

type NextTestRowProps = { test: PlannerItem; today: CalendarDate };
type ChapterLinksProps = { chapterId: string; studySet: StudySet };

export function NextTestRow({ test, today }: NextTestRowProps): ReactElement {
  const { t } = useTranslation('chapter');
  const total = test.sessions.length;
  const count = test.sessions.filter(({ status }) => status === 'done').length;
  return (
    <CardRow
      icon="flag"
      tone="danger"
      title={formatTestCountdown(test.due_date, today)}
      subtitle={total > 0 ? t('detail.sessionsDone', { count, total }) : test.title}
      onPress={() => router.navigate(`/items/${test.id}`)}
    />
  );
}

/** The ways into a chapter's lesson, cards and questions. */
export function ChapterLinks({ chapterId, studySet }: ChapterLinksProps): ReactElement {
  const { t } = useTranslation('chapter');
  const { pages, flashcards, quiz_questions } = studySet;
  return (
    <ListGroup>
      <ListRow
        icon="document-text"
        title={t('lesson.title')}
        subtitle={t('count.pages', { count: pages.length })}
        onPress={() => router.navigate(`/chapters/${chapterId}/lesson`)}
      />
      <ListRow
        icon="layers"
        title={t('detail.cards')}
        subtitle={t('detail.cardsHint', { count: flashcards.length })}
        onPress={() => router.navigate(`/chapters/${chapterId}/cards`)}
      />
      {quiz_questions.length > 0 && (
        <ListRow
          icon="stats-chart"
          title={t('detail.questions')}
          subtitle={t('count.questions', { count: quiz_questions.length })}
          onPress={() => router.navigate(`/chapters/${chapterId}/questions`)}
        />
      )}
    </ListGroup>
  );
}
