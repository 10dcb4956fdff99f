DROP INDEX profiles_suspended_idx;
DELETE FROM media_references WHERE sheet_id IS NOT NULL;
ALTER TABLE media_references DROP COLUMN sheet_id;
DROP TABLE moderation_decisions, author_blocks, reports, comments, sheet_likes, sheet_documents, sheets;
DROP FUNCTION count_sheet_like, count_comment_report;
