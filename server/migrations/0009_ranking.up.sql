ALTER TABLE profiles ADD COLUMN is_ranked boolean NOT NULL
    GENERATED ALWAYS AS (visible_in_ranking AND deletion_requested_at IS NULL) STORED;
DROP INDEX profiles_unranked_idx;

-- Each total copies its profile's is_ranked, so that a rank is counted from one index, without a join.
ALTER TABLE weekly_totals ADD COLUMN is_ranked boolean;
UPDATE weekly_totals SET is_ranked = profiles.is_ranked FROM profiles WHERE profiles.id = owner_id;
ALTER TABLE weekly_totals ALTER COLUMN is_ranked SET NOT NULL;
DROP INDEX weekly_totals_ranking_idx;
CREATE INDEX weekly_totals_ranking_idx ON weekly_totals (week_start, grade, points DESC, owner_id) WHERE is_ranked;

CREATE FUNCTION copy_is_ranked() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE weekly_totals SET is_ranked = NEW.is_ranked WHERE owner_id = NEW.id;
    RETURN NULL;
END $$;
CREATE TRIGGER copy_is_ranked AFTER UPDATE ON profiles
    FOR EACH ROW WHEN (OLD.is_ranked <> NEW.is_ranked) EXECUTE FUNCTION copy_is_ranked();
