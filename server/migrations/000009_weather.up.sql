CREATE TABLE weather_caches (
    field_id   uuid PRIMARY KEY REFERENCES fields ON DELETE CASCADE,
    fetched_at timestamptz NOT NULL,
    json       jsonb NOT NULL
);
