CREATE TABLE profiles (
    id                    uuid PRIMARY KEY,
    auth_subject          text NOT NULL UNIQUE,
    role                  text NOT NULL CHECK (role IN ('student', 'parent', 'moderator')),
    login                 text NOT NULL UNIQUE,
    password_hash         text NOT NULL,
    recovery_email        text,
    display_name          text NOT NULL,
    grade                 text CHECK (grade IN ('6e', '5e', '4e', '3e', '2nde', '1re', 'Tle')),
    subjects              jsonb NOT NULL,
    time_zone             text NOT NULL,
    points                integer NOT NULL CHECK (points >= 0),
    review_time           text NOT NULL,
    reminders_enabled     boolean NOT NULL,
    visible_in_ranking    boolean NOT NULL,
    week_a_monday         date,
    holidays              jsonb NOT NULL,
    suspended             boolean NOT NULL,
    deletion_requested_at timestamptz,
    created_at            timestamptz NOT NULL,
    CHECK ((role = 'student') = (grade IS NOT NULL))
);
CREATE INDEX profiles_deletion_idx ON profiles (deletion_requested_at)
    WHERE deletion_requested_at IS NOT NULL;

CREATE TABLE auth_sessions (
    id           uuid PRIMARY KEY,
    owner_id     uuid NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    created_at   timestamptz NOT NULL,
    last_used_at timestamptz NOT NULL
);
CREATE INDEX auth_sessions_owner_idx ON auth_sessions (owner_id);

CREATE TABLE password_resets (
    id            uuid PRIMARY KEY,
    owner_id      uuid NOT NULL UNIQUE REFERENCES profiles (id) ON DELETE CASCADE,
    code_hash     text NOT NULL,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

-- The Edit-Id of each applied edit, so that a replay changes nothing.
CREATE TABLE applied_edits (
    owner_id   uuid NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    edit_id    uuid NOT NULL,
    applied_at timestamptz NOT NULL,
    PRIMARY KEY (owner_id, edit_id)
);

-- When each field of an edited row was last edited. A deleted row keeps its entry as a tombstone.
CREATE TABLE row_versions (
    owner_id        uuid NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    row_id          uuid NOT NULL,
    field_edited_at jsonb NOT NULL,
    deleted         boolean NOT NULL,
    PRIMARY KEY (owner_id, row_id)
);
