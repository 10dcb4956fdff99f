import { foldText } from '@/lib/text/fold-text';

import type { Chapter } from './types';

type SubjectAndTitle = { subject: string; title: string };

/** Words that any test or chapter title may hold, folded and without their plural mark. */
const GENERIC_WORDS = new Set(
  (
    'les des une sur aux avec dans pour the and controle eval evaluation interro interrogation ' +
    'dst devoir surveille bilan test chapitre chap lecon cour partie reviser revision'
  )
    .split(' ')
    .map(removePluralMark),
);

const MIN_KEYWORD_LENGTH = 3;

/** Orders the active chapters for `test`: its subject first, then closest title, then newest. */
export function rankChapters(test: SubjectAndTitle, chapters: readonly Chapter[]): Chapter[] {
  return chapters
    .filter((chapter) => !chapter.is_archived)
    .sort(
      (first, second) =>
        Number(hasSameSubject(test, second)) - Number(hasSameSubject(test, first)) ||
        countSharedKeywords(test, second) - countSharedKeywords(test, first) ||
        Date.parse(second.created_at) - Date.parse(first.created_at),
    );
}

/**
 * Returns the chapter that `test` most likely covers. A title that names a topic must share a
 * word with the chapter; a bare "Contrôle" gets the subject's newest chapter.
 */
export function suggestChapter(
  test: SubjectAndTitle,
  chapters: readonly Chapter[],
): Chapter | undefined {
  const best = rankChapters(test, chapters).at(0);
  if (!best || !hasSameSubject(test, best)) {
    return undefined;
  }
  const namesTopic = extractKeywords(test).length > 0;
  return !namesTopic || countSharedKeywords(test, best) > 0 ? best : undefined;
}

function hasSameSubject(first: SubjectAndTitle, second: SubjectAndTitle): boolean {
  return foldText(first.subject) === foldText(second.subject);
}

function countSharedKeywords(test: SubjectAndTitle, chapter: SubjectAndTitle): number {
  const chapterKeywords = new Set(extractKeywords(chapter));
  return extractKeywords(test).filter((keyword) => chapterKeywords.has(keyword)).length;
}

function extractKeywords({ subject, title }: SubjectAndTitle): string[] {
  const subjectWords = splitWords(subject);
  return splitWords(title).filter(
    (word) => !GENERIC_WORDS.has(word) && !subjectWords.includes(word),
  );
}

function splitWords(text: string): string[] {
  return foldText(text)
    .split(' ')
    .filter((word) => word.length >= MIN_KEYWORD_LENGTH || /\d/.test(word))
    .map(removePluralMark);
}

function removePluralMark(word: string): string {
  return word.replace(/[sx]$/, '');
}
