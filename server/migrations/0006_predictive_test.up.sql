CREATE TABLE predictive_tests (
    id                    uuid PRIMARY KEY,
    owner_id              uuid NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    chapter_id            uuid NOT NULL REFERENCES chapters (id) ON DELETE CASCADE,
    past_test_urls        jsonb NOT NULL,
    status                text NOT NULL CHECK (status IN ('generating', 'ready', 'failed')),
    failure_code          text,
    generation_started_at timestamptz NOT NULL,
    questions             jsonb NOT NULL,
    answers               jsonb NOT NULL,
    marks                 jsonb NOT NULL,
    duration_min          integer NOT NULL,
    style_notes           jsonb NOT NULL,
    created_at            timestamptz NOT NULL
);
CREATE INDEX predictive_tests_owner_idx ON predictive_tests (owner_id);
CREATE INDEX predictive_tests_chapter_idx ON predictive_tests (chapter_id);
CREATE INDEX predictive_tests_generating_idx ON predictive_tests (generation_started_at)
    WHERE status = 'generating';

ALTER TABLE media_references
    ADD COLUMN predictive_test_id uuid REFERENCES predictive_tests (id) ON DELETE CASCADE;
CREATE INDEX media_references_predictive_test_idx ON media_references (predictive_test_id)
    WHERE predictive_test_id IS NOT NULL;
