CREATE TABLE parent_links (
    id         uuid PRIMARY KEY,
    student_id uuid NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    parent_id  uuid REFERENCES profiles (id) ON DELETE CASCADE,
    code       text NOT NULL,
    expires_at timestamptz NOT NULL,
    status     text NOT NULL CHECK (status IN ('open', 'linked', 'revoked')),
    linked_at  timestamptz,
    created_at timestamptz NOT NULL,
    CHECK (status <> 'linked' OR parent_id IS NOT NULL)
);
CREATE INDEX parent_links_student_idx ON parent_links (student_id);
CREATE INDEX parent_links_parent_idx ON parent_links (parent_id);
CREATE UNIQUE INDEX parent_links_open_code_idx ON parent_links (code) WHERE status = 'open';
CREATE UNIQUE INDEX parent_links_pair_idx ON parent_links (student_id, parent_id) WHERE status = 'linked';

-- The address that a code is about to be mailed to. The row is deleted once the mail is sent.
CREATE TABLE parent_link_mails (
    id        uuid PRIMARY KEY,
    link_id   uuid NOT NULL REFERENCES parent_links (id) ON DELETE CASCADE,
    recipient text NOT NULL
);
CREATE INDEX parent_link_mails_link_idx ON parent_link_mails (link_id);
