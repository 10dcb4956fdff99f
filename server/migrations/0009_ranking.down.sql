DROP FUNCTION copy_is_ranked CASCADE;
ALTER TABLE weekly_totals DROP COLUMN is_ranked;
ALTER TABLE profiles DROP COLUMN is_ranked;
CREATE INDEX weekly_totals_ranking_idx ON weekly_totals (week_start, grade, points DESC, owner_id);
CREATE INDEX profiles_unranked_idx ON profiles (id)
    WHERE NOT visible_in_ranking OR deletion_requested_at IS NOT NULL;
