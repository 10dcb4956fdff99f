export type LessonBlock = { text: string; isHeading: boolean };

const MAX_HEADING_LENGTH = 70;
const OUTLINE_NUMBER_PATTERN = /^[IVX]+[.)/]\s/;
const TITLE_PATTERN = /^\p{Lu}[^:=]*[\p{L}\p{N}]$/u;
const LOWER_CASE_START_PATTERN = /^\p{Ll}/u;

/** A short first line is a heading, unless it is the start of a sentence that wraps. */
function isHeading(line: string, nextLine: string): boolean {
  if (line.length > MAX_HEADING_LENGTH) return false;
  if (OUTLINE_NUMBER_PATTERN.test(line)) return true;
  const isSingleWord = !line.includes(' ');
  return TITLE_PATTERN.test(line) && (isSingleWord || !LOWER_CASE_START_PATTERN.test(nextLine));
}

/** Splits a page's text into its paragraphs and the headings that open them, for reading. */
export function splitLessonBlocks(text: string): LessonBlock[] {
  return text
    .split(/\n\s*\n/)
    .flatMap((paragraph) => {
      const [firstLine = '', ...otherLines] = paragraph.trim().split(/\r?\n/);
      if (!isHeading(firstLine, otherLines[0] ?? '')) {
        return { text: paragraph.trim(), isHeading: false };
      }
      return [
        { text: firstLine, isHeading: true },
        { text: otherLines.join('\n'), isHeading: false },
      ];
    })
    .filter((block) => block.text !== '');
}
