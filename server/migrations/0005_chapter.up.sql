CREATE TABLE chapters (
    id                    uuid PRIMARY KEY,
    owner_id              uuid NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    subject               text NOT NULL,
    title                 text NOT NULL,
    status                text NOT NULL CHECK (status IN ('generating', 'needs_correction', 'ready', 'failed')),
    failure_code          text,
    is_archived           boolean NOT NULL,
    revision              integer NOT NULL,
    generation_number     integer NOT NULL,
    generation_started_at timestamptz,
    dismissed_source_keys jsonb NOT NULL,
    created_at            timestamptz NOT NULL
);
CREATE INDEX chapters_owner_idx ON chapters (owner_id);
CREATE INDEX chapters_generating_idx ON chapters (generation_started_at) WHERE status = 'generating';

CREATE TABLE chapter_pages (
    id              uuid PRIMARY KEY,
    owner_id        uuid NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    chapter_id      uuid NOT NULL REFERENCES chapters (id) ON DELETE CASCADE,
    position        integer NOT NULL,
    media_id        uuid REFERENCES media (id) ON DELETE SET NULL,
    status          text NOT NULL CHECK (status IN ('unread', 'needs_correction', 'ready')),
    text            text NOT NULL,
    uncertain_lines jsonb NOT NULL
);
CREATE INDEX chapter_pages_owner_idx ON chapter_pages (owner_id);
CREATE INDEX chapter_pages_chapter_idx ON chapter_pages (chapter_id);
CREATE INDEX chapter_pages_media_idx ON chapter_pages (media_id) WHERE media_id IS NOT NULL;

CREATE TABLE flashcards (
    id               uuid PRIMARY KEY,
    owner_id         uuid NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    chapter_id       uuid NOT NULL REFERENCES chapters (id) ON DELETE CASCADE,
    position         integer NOT NULL,
    front            text NOT NULL,
    back             text NOT NULL,
    box              integer NOT NULL CHECK (box BETWEEN 1 AND 5),
    next_due         date NOT NULL,
    last_answered_on date,
    source_key       text,
    is_edited        boolean NOT NULL,
    retired_at       timestamptz
);
CREATE INDEX flashcards_owner_idx ON flashcards (owner_id);
CREATE INDEX flashcards_chapter_idx ON flashcards (chapter_id);
CREATE INDEX flashcards_retired_idx ON flashcards (retired_at) WHERE retired_at IS NOT NULL;

CREATE TABLE quiz_questions (
    id            uuid PRIMARY KEY,
    owner_id      uuid NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    chapter_id    uuid NOT NULL REFERENCES chapters (id) ON DELETE CASCADE,
    position      integer NOT NULL,
    prompt        text NOT NULL,
    options       jsonb NOT NULL,
    correct_index integer NOT NULL CHECK (correct_index BETWEEN 0 AND 3),
    explanation   text NOT NULL,
    source_key    text NOT NULL,
    is_edited     boolean NOT NULL,
    retired_at    timestamptz
);
CREATE INDEX quiz_questions_owner_idx ON quiz_questions (owner_id);
CREATE INDEX quiz_questions_chapter_idx ON quiz_questions (chapter_id);
CREATE INDEX quiz_questions_retired_idx ON quiz_questions (retired_at) WHERE retired_at IS NOT NULL;

-- An attempt outlives its chapter, because the averages of its subject include it.
CREATE TABLE quiz_attempts (
    id         uuid PRIMARY KEY,
    owner_id   uuid NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    chapter_id uuid REFERENCES chapters (id) ON DELETE SET NULL,
    subject    text NOT NULL,
    score      integer NOT NULL,
    total      integer NOT NULL CHECK (total > 0),
    is_retry   boolean NOT NULL,
    answers    jsonb NOT NULL,
    created_at timestamptz NOT NULL,
    CHECK (score BETWEEN 0 AND total)
);
CREATE INDEX quiz_attempts_owner_idx ON quiz_attempts (owner_id);
CREATE INDEX quiz_attempts_chapter_idx ON quiz_attempts (chapter_id, created_at DESC);

CREATE TABLE exercises (
    id         uuid PRIMARY KEY,
    owner_id   uuid NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    chapter_id uuid NOT NULL REFERENCES chapters (id) ON DELETE CASCADE,
    position   integer NOT NULL,
    statement  text NOT NULL,
    answer     text NOT NULL,
    topic      text NOT NULL,
    is_variant boolean NOT NULL,
    status     text NOT NULL CHECK (status IN ('todo', 'solved', 'redo'))
);
CREATE INDEX exercises_owner_idx ON exercises (owner_id);
CREATE INDEX exercises_chapter_idx ON exercises (chapter_id);

ALTER TABLE planner_items ADD FOREIGN KEY (chapter_id) REFERENCES chapters (id) ON DELETE SET NULL;

ALTER TABLE media_references ADD COLUMN chapter_page_id uuid REFERENCES chapter_pages (id) ON DELETE CASCADE;
CREATE INDEX media_references_chapter_page_idx ON media_references (chapter_page_id);
