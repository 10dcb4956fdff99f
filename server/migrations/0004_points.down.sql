DROP INDEX profiles_unranked_idx;
DROP TABLE weekly_totals, point_events;
