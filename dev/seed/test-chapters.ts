import type { Chapter, StudySet } from '@/lib/chapter/types';

import { createChapter, fetchStudySet } from './chapters';
import type { SeedAccount } from './create-account';
import { EARTHQUAKES_LESSON } from './lessons';
import { createTestStudent } from './test-accounts';

type StudentWithChapter = {
  account: SeedAccount;
  chapter: Chapter;
  /** As it was generated. */
  studySet: StudySet;
  route: string;
  fetchStudySet: () => Promise<StudySet>;
  fetchPoints: () => Promise<number>;
};

export async function createStudentWithChapter(
  lesson = EARTHQUAKES_LESSON,
): Promise<StudentWithChapter> {
  const account = await createTestStudent();
  const { chapter, studySet } = await createChapter(account, lesson);
  return {
    account,
    chapter,
    studySet,
    route: `/chapters/${chapter.id}`,
    fetchStudySet: () => fetchStudySet(account, chapter.id),
    fetchPoints: async () => (await account.api.request('get', '/me')).points,
  };
}
