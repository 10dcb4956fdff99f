import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ListGroup } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import type { Progress } from '@/lib/progress/progress-collection';

import { SubjectRow } from './subject-row';

const COLLAPSED_SUBJECT_COUNT = 3;

export function SubjectBreakdown({ subjects }: Pick<Progress, 'subjects'>): ReactElement {
  const { t } = useTranslation('progress');
  const [isExpanded, setIsExpanded] = useState(false);

  if (subjects.length === 0) {
    return (
      <Card>
        <EmptyState
          compact
          illustration="progress"
          title={t('subjects.emptyTitle')}
          message={t('subjects.emptyMessage')}
          action={{
            label: t('subjects.emptyAction'),
            onPress: () => router.navigate('/workshops'),
          }}
        />
      </Card>
    );
  }

  const toggleAction = {
    label: t(isExpanded ? 'subjects.showFewer' : 'subjects.showAll'),
    onPress: () => setIsExpanded(!isExpanded),
  };
  const visibleSubjects = isExpanded ? subjects : subjects.slice(0, COLLAPSED_SUBJECT_COUNT);
  return (
    <>
      <SectionHeader
        title={t('subjects.title')}
        action={subjects.length > COLLAPSED_SUBJECT_COUNT ? toggleAction : undefined}
      />
      <ListGroup>
        {visibleSubjects.map(({ subject, points, quiz_average, completed_session_count }) => (
          <SubjectRow
            key={subject}
            subject={subject}
            quizAverage={quiz_average}
            detail={[
              t('points', { count: points }),
              ...(completed_session_count > 0
                ? [t('subjects.sessions', { count: completed_session_count })]
                : []),
            ].join(' · ')}
          />
        ))}
      </ListGroup>
    </>
  );
}
