CREATE TABLE incidents (
    id          uuid PRIMARY KEY,
    event_id    uuid REFERENCES events,
    team_id     uuid REFERENCES teams,
    author_id   uuid REFERENCES users ON DELETE SET NULL,
    occurred_at timestamptz NOT NULL,
    severity    text NOT NULL CHECK (severity IN ('low', 'medium', 'high')),
    text        text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 4000),
    visibility  text NOT NULL CHECK (visibility IN ('team', 'organizer')),
    created_at  timestamptz NOT NULL,
    CHECK (visibility <> 'team' OR team_id IS NOT NULL),
    CHECK (visibility <> 'organizer' OR event_id IS NOT NULL)
);
CREATE INDEX ON incidents (event_id, occurred_at);
CREATE INDEX ON incidents (team_id, occurred_at);
CREATE INDEX ON incidents (author_id);
