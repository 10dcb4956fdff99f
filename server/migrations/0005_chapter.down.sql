DELETE FROM media_references WHERE chapter_page_id IS NOT NULL;
ALTER TABLE media_references DROP COLUMN chapter_page_id;
ALTER TABLE planner_items DROP CONSTRAINT planner_items_chapter_id_fkey;
UPDATE planner_items SET chapter_id = NULL;
DROP TABLE exercises, quiz_attempts, quiz_questions, flashcards, chapter_pages, chapters;
