CREATE TABLE point_events (
    id         uuid PRIMARY KEY,
    owner_id   uuid NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    kind       text NOT NULL CHECK (kind IN
        ('session_done', 'quiz_done', 'flashcards_done', 'sheet_published', 'predictive_done')),
    item       text NOT NULL,
    subject    text NOT NULL,
    points     integer NOT NULL CHECK (points >= 0),
    earned_on  date NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (owner_id, kind, item)
);
CREATE INDEX point_events_owner_day_idx ON point_events (owner_id, earned_on) INCLUDE (subject, points);

-- The sum of a student's events for each week, which the ranking reads.
CREATE TABLE weekly_totals (
    owner_id   uuid NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    week_start date NOT NULL,
    grade      text NOT NULL,
    points     integer NOT NULL CHECK (points > 0),
    PRIMARY KEY (owner_id, week_start)
);
CREATE INDEX weekly_totals_ranking_idx ON weekly_totals (week_start, grade, points DESC, owner_id);
CREATE INDEX profiles_unranked_idx ON profiles (id)
    WHERE NOT visible_in_ranking OR deletion_requested_at IS NOT NULL;
