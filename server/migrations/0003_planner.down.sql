DROP TABLE review_sessions, planner_items, timetable_slots;
