import { createChapter, fetchStudySet } from '@/dev/seed/chapters';
import { EARTHQUAKES_LESSON } from '@/dev/seed/lessons';
import { createTestStudent } from '@/dev/seed/test-accounts';

export async function createStudentWithChapter(lesson = EARTHQUAKES_LESSON) {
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
