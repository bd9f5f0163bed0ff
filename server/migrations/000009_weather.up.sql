-- lat and lng are the position that was requested, so a moved field does not show its old forecast.
CREATE TABLE weather_caches (
    field_id        uuid PRIMARY KEY REFERENCES fields ON DELETE CASCADE,
    lat             latitude NOT NULL,
    lng             longitude NOT NULL,
    fetched_at      timestamptz,
    json            jsonb,
    next_request_at timestamptz NOT NULL,
    is_refreshing   boolean NOT NULL,
    CHECK ((fetched_at IS NULL) = (json IS NULL))
);
