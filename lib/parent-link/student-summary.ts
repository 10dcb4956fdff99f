import type { Schema } from '@/lib/api/api-request';

type SubjectSummary = Schema<'SubjectSummary'>;

export type ActivityCounts = { quizzes: number; sessions: number; tests: number };

export function countActivity(subjects: readonly SubjectSummary[]): ActivityCounts {
  return subjects.reduce(
    (counts, subject) => ({
      quizzes: counts.quizzes + subject.quiz_count,
      sessions: counts.sessions + subject.completed_session_count,
      tests: counts.tests + subject.upcoming_test_dates.length,
    }),
    { quizzes: 0, sessions: 0, tests: 0 },
  );
}

function hasActivity(subject: SubjectSummary): boolean {
  return Object.values(countActivity([subject])).some((count) => count > 0);
}

/** Moves the subjects with a quiz, a session or a test to the front, and keeps their order. */
export function sortActiveSubjectsFirst(subjects: readonly SubjectSummary[]): SubjectSummary[] {
  return [...subjects.filter(hasActivity), ...subjects.filter((subject) => !hasActivity(subject))];
}
