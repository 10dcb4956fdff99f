DELETE FROM media_references WHERE predictive_test_id IS NOT NULL;
ALTER TABLE media_references DROP COLUMN predictive_test_id;
DROP TABLE predictive_tests;
