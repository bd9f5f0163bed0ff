CREATE DOMAIN email_address AS text CHECK (VALUE = lower(btrim(VALUE)) AND VALUE LIKE '%_@_%');
CREATE DOMAIN latitude AS double precision CHECK (VALUE BETWEEN -90 AND 90);
CREATE DOMAIN longitude AS double precision CHECK (VALUE BETWEEN -180 AND 180);

-- Team logos and avatars.
CREATE TABLE images (
    id           uuid PRIMARY KEY,
    content_type text NOT NULL,
    data         bytea NOT NULL,
    created_at   timestamptz NOT NULL
);

CREATE TABLE users (
    id               uuid PRIMARY KEY,
    email            email_address NOT NULL UNIQUE,
    -- Empty until the user completes the display-name step.
    display_name     text NOT NULL CHECK (char_length(display_name) <= 80),
    locale           text NOT NULL CHECK (locale IN ('en', 'el')),
    password_hash    bytea,
    avatar_image_id  uuid REFERENCES images ON DELETE SET NULL,
    notify_approvals boolean NOT NULL,
    notify_team      boolean NOT NULL,
    notify_events    boolean NOT NULL,
    home_lat         latitude,
    home_lng         longitude,
    created_at       timestamptz NOT NULL,
    CHECK ((home_lat IS NULL) = (home_lng IS NULL))
);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE sign_in_codes (
    email               email_address PRIMARY KEY,
    code_hash           bytea NOT NULL,
    wrong_attempt_count integer NOT NULL,
    expires_at          timestamptz NOT NULL
);

-- subject_hash is a SHA-256 digest, so the table holds no email, user id or IP address.
CREATE TABLE rate_limit_counters (
    name           text NOT NULL,
    subject_hash   bytea NOT NULL,
    attempt_count  integer NOT NULL,
    window_ends_at timestamptz NOT NULL,
    PRIMARY KEY (name, subject_hash)
);

-- Removes accents, case and final sigma. Greek capitals are listed because lower() leaves them
-- unchanged in a database with the C locale.
CREATE FUNCTION normalize_search_text(value text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN translate(
    lower(regexp_replace(normalize(value, NFD), '[\u0300-\u036f]', '', 'g')),
    'ΑΒΓΔΕΖΗΘΙΚΛΜΝΞΟΠΡΣΤΥΦΧΨΩς',
    'αβγδεζηθικλμνξοπρστυφχψωσ'
);
