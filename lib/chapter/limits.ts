/** The server's limits on a chapter, which forms check first. `openapi.yaml` states the same. */
export const MAX_TITLE_LENGTH = 120;
export const MAX_PAGE_COUNT = 30;
export const MAX_LESSON_LENGTH = 60_000;
export const MAX_PDF_BYTE_COUNT = 10 * 1024 * 1024;
export const MAX_FLASHCARD_COUNT = 500;
export const MAX_STUDY_TEXT_LENGTH = 1000;
export const MAX_EXPLANATION_LENGTH = 2000;
export const MAX_LINE_LENGTH = 1000;
