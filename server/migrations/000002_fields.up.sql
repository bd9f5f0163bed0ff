CREATE TABLE fields (
    id          uuid PRIMARY KEY,
    owner_id    uuid REFERENCES users ON DELETE SET NULL,
    name        text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 80),
    region      text NOT NULL,
    lat         latitude NOT NULL,
    lng         longitude NOT NULL,
    boundary    json,
    created_at  timestamptz NOT NULL,
    archived_at timestamptz,
    CHECK (owner_id IS NOT NULL OR archived_at IS NOT NULL)
);
CREATE INDEX ON fields (owner_id);

CREATE TABLE field_parts (
    id          uuid PRIMARY KEY,
    field_id    uuid NOT NULL REFERENCES fields ON DELETE CASCADE,
    name        text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 80),
    polygon     json,
    sort_index  integer NOT NULL,
    archived_at timestamptz
);
CREATE INDEX ON field_parts (field_id);

CREATE TABLE hotspots (
    id         uuid PRIMARY KEY,
    field_id   uuid NOT NULL REFERENCES fields ON DELETE CASCADE,
    name       text NOT NULL,
    type       text NOT NULL
        CHECK (type IN ('play_area', 'parking', 'safe_zone', 'toilet', 'chrono', 'other')),
    lat        latitude NOT NULL,
    lng        longitude NOT NULL,
    sort_index integer NOT NULL
);
CREATE INDEX ON hotspots (field_id);

-- Great-circle distance by the haversine formula.
CREATE FUNCTION calculate_distance_km(lat1 float8, lng1 float8, lat2 float8, lng2 float8)
RETURNS float8
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN 2 * 6371 * asin(least(1, sqrt(
    sin(radians(lat2 - lat1) / 2) ^ 2
    + cos(radians(lat1)) * cos(radians(lat2)) * sin(radians(lng2 - lng1) / 2) ^ 2
)));
