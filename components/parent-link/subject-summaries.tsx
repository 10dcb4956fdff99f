import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SubjectRow } from '@/components/progress/subject-row';
import { Badge } from '@/components/ui/badge';
import { ListGroup } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { SPACING } from '@/constants/theme';
import type { Schema } from '@/lib/api/api-request';
import { formatDayAndMonth } from '@/lib/dates/format-date';
import { sortActiveSubjectsFirst } from '@/lib/parent-link/student-summary';

/** The aggregates that a parent sees. The student's preview uses it too, so the two cannot differ. */
export function SubjectSummaries({
  subjects,
}: Pick<Schema<'StudentSummary'>, 'subjects'>): ReactElement {
  const { t } = useTranslation(['parent', 'progress']);
  if (subjects.length === 0) return <Notice message={t('student.noSubjects')} />;
  return (
    <ListGroup>
      {sortActiveSubjectsFirst(subjects).map((summary) => (
        <SubjectRow
          key={summary.subject}
          subject={summary.subject}
          quizAverage={summary.quiz_average}
          detail={t('progress:subjects.sessions', { count: summary.completed_session_count })}
        >
          {summary.upcoming_test_dates.length > 0 && (
            <View style={styles.tests}>
              {[...new Set(summary.upcoming_test_dates)].map((date) => (
                <Badge
                  key={date}
                  tone="warning"
                  icon="flag"
                  label={t('student.testDate', { date: formatDayAndMonth(date) })}
                />
              ))}
            </View>
          )}
        </SubjectRow>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  tests: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
