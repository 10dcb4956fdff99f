DROP TABLE row_versions, applied_edits, password_resets, auth_sessions, profiles;
