CREATE TABLE sheets (
    id            uuid PRIMARY KEY,
    author_id     uuid NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    title         text NOT NULL,
    subject       text NOT NULL,
    grade         text NOT NULL,
    body_html     text NOT NULL,
    excerpt       text NOT NULL,
    status        text NOT NULL CHECK (status IN ('draft', 'pending', 'published', 'rejected')),
    reject_reason text,
    version       integer NOT NULL,
    likes         integer NOT NULL CHECK (likes >= 0),
    created_at    timestamptz NOT NULL,
    saved_at      timestamptz NOT NULL,
    published_at  timestamptz,
    CHECK ((status = 'published') = (published_at IS NOT NULL)),
    CHECK ((status = 'rejected') = (reject_reason IS NOT NULL))
);
CREATE INDEX sheets_author_idx ON sheets (author_id);
CREATE INDEX sheets_pending_idx ON sheets (saved_at, id) WHERE status = 'pending';
CREATE INDEX sheets_newest_idx ON sheets (published_at, id) WHERE status = 'published';
CREATE INDEX sheets_most_liked_idx ON sheets (likes, published_at, id) WHERE status = 'published';
CREATE INDEX sheets_subject_idx ON sheets (subject, grade) WHERE status = 'published';

-- Search terms are apart from their sheet, so that a like does not rewrite the GIN index.
CREATE TABLE sheet_documents (
    sheet_id uuid PRIMARY KEY REFERENCES sheets (id) ON DELETE CASCADE,
    terms    tsvector NOT NULL
);
ALTER TABLE sheet_documents ALTER COLUMN terms SET STORAGE MAIN;
CREATE INDEX sheet_documents_terms_idx ON sheet_documents USING gin (terms);

ALTER TABLE media_references ADD COLUMN sheet_id uuid REFERENCES sheets (id) ON DELETE CASCADE;
CREATE INDEX media_references_sheet_idx ON media_references (sheet_id) WHERE sheet_id IS NOT NULL;

CREATE TABLE sheet_likes (
    sheet_id uuid NOT NULL REFERENCES sheets (id) ON DELETE CASCADE,
    owner_id uuid NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    PRIMARY KEY (sheet_id, owner_id)
);
CREATE INDEX sheet_likes_owner_idx ON sheet_likes (owner_id);

CREATE TABLE comments (
    id         uuid PRIMARY KEY,
    sheet_id   uuid NOT NULL REFERENCES sheets (id) ON DELETE CASCADE,
    author_id  uuid NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    text       text NOT NULL,
    hidden     boolean NOT NULL,
    reports    integer NOT NULL CHECK (reports >= 0),
    -- Set when a moderator, not the report count, hid the comment.
    hidden_at  timestamptz,
    created_at timestamptz NOT NULL
);
CREATE INDEX comments_sheet_idx ON comments (sheet_id, created_at, id);
CREATE INDEX comments_author_idx ON comments (author_id);
CREATE INDEX comments_reported_idx ON comments (created_at)
    WHERE (reports > 0 OR hidden) AND hidden_at IS NULL;
CREATE INDEX comments_hidden_idx ON comments (hidden_at) WHERE hidden_at IS NOT NULL;

CREATE TABLE reports (
    id         uuid PRIMARY KEY,
    owner_id   uuid NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    sheet_id   uuid REFERENCES sheets (id) ON DELETE CASCADE,
    comment_id uuid REFERENCES comments (id) ON DELETE CASCADE,
    reason     text NOT NULL,
    created_at timestamptz NOT NULL,
    CHECK ((sheet_id IS NULL) <> (comment_id IS NULL))
);
CREATE UNIQUE INDEX reports_sheet_idx ON reports (sheet_id, owner_id) WHERE sheet_id IS NOT NULL;
CREATE UNIQUE INDEX reports_comment_idx ON reports (comment_id, owner_id) WHERE comment_id IS NOT NULL;
CREATE INDEX reports_owner_idx ON reports (owner_id);

CREATE TABLE author_blocks (
    owner_id   uuid NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    blocked_id uuid NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    PRIMARY KEY (owner_id, blocked_id)
);
CREATE INDEX author_blocks_blocked_idx ON author_blocks (blocked_id);

CREATE TABLE moderation_decisions (
    id           uuid PRIMARY KEY,
    moderator_id uuid REFERENCES profiles (id) ON DELETE SET NULL,
    account_id   uuid NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    action       text NOT NULL,
    target_id    uuid NOT NULL,
    reason       text,
    created_at   timestamptz NOT NULL
);
CREATE INDEX moderation_decisions_moderator_idx ON moderation_decisions (moderator_id);
CREATE INDEX moderation_decisions_account_idx ON moderation_decisions (account_id);
CREATE INDEX profiles_suspended_idx ON profiles (display_name) WHERE suspended;

-- Triggers keep the counters, so that they also follow the rows that an account's purge deletes.
CREATE FUNCTION count_sheet_like() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE sheets SET likes = likes + CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
    WHERE id = coalesce(NEW.sheet_id, OLD.sheet_id);
    RETURN NULL;
END $$;
CREATE TRIGGER count_sheet_like AFTER INSERT OR DELETE ON sheet_likes
    FOR EACH ROW EXECUTE FUNCTION count_sheet_like();

CREATE FUNCTION count_comment_report() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE comments SET reports = reports + CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
    WHERE id = coalesce(NEW.comment_id, OLD.comment_id);
    RETURN NULL;
END $$;
CREATE TRIGGER count_comment_report AFTER INSERT OR DELETE ON reports
    FOR EACH ROW EXECUTE FUNCTION count_comment_report();
