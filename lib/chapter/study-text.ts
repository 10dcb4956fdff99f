/** A side of a card or a quiz prompt. `title` and `note` are empty when the text has none. */
export type StudyTextParts = { title: string; main: string; note: string };

const QUESTION_PATTERN = /^Complète\s|\?/;
const NOTE_PATTERN = /^(?:Dans le cours|Indice)\s:/;

/**
 * Sets apart the lines that the generator writes around a question or an answer: the chapter's
 * title above, and a hint or the lesson's sentence below.
 */
export function splitStudyText(text: string): StudyTextParts {
  const lines = text.split('\n');
  const hasNote = lines.length > 1 && NOTE_PATTERN.test(lines.at(-1) ?? '');
  const noteLines = hasNote ? lines.splice(-1) : [];
  const titleLines = QUESTION_PATTERN.test(lines[1] ?? '') ? lines.splice(0, 1) : [];
  return { title: titleLines.join(''), main: lines.join('\n'), note: noteLines.join('') };
}
