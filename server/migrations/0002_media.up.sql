CREATE TABLE media (
    id           uuid PRIMARY KEY,
    owner_id     uuid NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    content_type text NOT NULL,
    byte_count   bigint NOT NULL,
    created_at   timestamptz NOT NULL
);
CREATE INDEX media_owner_idx ON media (owner_id);

-- Marks media as in use. A feature that uses media adds its own foreign key column here, with
-- ON DELETE CASCADE, so that deleting its row releases the media.
CREATE TABLE media_references (
    id       bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    media_id uuid NOT NULL REFERENCES media (id) ON DELETE CASCADE
);
CREATE INDEX media_references_media_idx ON media_references (media_id);
