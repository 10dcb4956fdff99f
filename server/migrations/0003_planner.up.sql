CREATE TABLE timetable_slots (
    id            uuid PRIMARY KEY,
    owner_id      uuid NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    subject       text NOT NULL,
    weekday       integer NOT NULL CHECK (weekday BETWEEN 1 AND 6),
    start_time    text COLLATE "C" NOT NULL,
    end_time      text COLLATE "C" NOT NULL,
    room          text,
    week_rotation text CHECK (week_rotation IN ('A', 'B'))
);
CREATE INDEX timetable_slots_owner_idx ON timetable_slots (owner_id);

CREATE TABLE planner_items (
    id               uuid PRIMARY KEY,
    owner_id         uuid NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    type             text NOT NULL CHECK (type IN ('homework', 'test')),
    subject          text NOT NULL,
    title            text NOT NULL,
    due_date         date NOT NULL,
    done             boolean NOT NULL,
    source           text NOT NULL CHECK (source IN ('scan', 'manual')),
    confidence       double precision,
    chapter_id       uuid,
    scanned_title    text,
    scanned_subject  text,
    scanned_due_date date,
    created_at       timestamptz NOT NULL
);
-- The included columns let the sums by subject skip the table, over which a year of rows is spread.
CREATE INDEX planner_items_owner_due_idx ON planner_items (owner_id, due_date) INCLUDE (id, subject, type, done);
CREATE INDEX planner_items_chapter_idx ON planner_items (chapter_id) WHERE chapter_id IS NOT NULL;

CREATE TABLE review_sessions (
    id           uuid PRIMARY KEY,
    owner_id     uuid NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    test_id      uuid NOT NULL REFERENCES planner_items (id) ON DELETE CASCADE,
    scheduled_at timestamptz NOT NULL,
    duration_min integer NOT NULL,
    -- A replaced session is hidden, and kept in case an offline phone has completed it.
    status       text NOT NULL CHECK (status IN ('planned', 'done', 'missed', 'replaced'))
);
CREATE INDEX review_sessions_owner_idx ON review_sessions (owner_id, status) INCLUDE (test_id);
CREATE INDEX review_sessions_test_idx ON review_sessions (test_id);
CREATE INDEX review_sessions_planned_idx ON review_sessions (scheduled_at) WHERE status = 'planned';
