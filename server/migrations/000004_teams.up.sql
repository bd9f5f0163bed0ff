-- pg_trgm is a trusted extension: the owner of the database can create it.
CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TABLE teams (
    id            uuid PRIMARY KEY,
    name          text NOT NULL CHECK (char_length(name) BETWEEN 3 AND 40),
    search_name   text NOT NULL GENERATED ALWAYS AS (normalize_search_text(name)) STORED,
    description   text NOT NULL CHECK (char_length(description) <= 4000),
    links         jsonb NOT NULL,
    logo_image_id uuid REFERENCES images ON DELETE SET NULL,
    captain_id    uuid REFERENCES users ON DELETE SET NULL,
    created_at    timestamptz NOT NULL,
    archived_at   timestamptz,
    CHECK (captain_id IS NOT NULL OR archived_at IS NOT NULL)
);
CREATE INDEX ON teams (captain_id);
CREATE INDEX ON teams USING gin (search_name gin_trgm_ops);
CREATE INDEX ON teams (created_at, id) WHERE archived_at IS NULL;
-- Deleting an image looks up the rows that refer to it.
CREATE INDEX ON teams (logo_image_id) WHERE logo_image_id IS NOT NULL;
CREATE INDEX ON users (avatar_image_id) WHERE avatar_image_id IS NOT NULL;

CREATE TABLE team_members (
    id               uuid PRIMARY KEY,
    team_id          uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
    -- A pending_signup row without a user_id becomes active at sign-up, and one with a user_id when
    -- that user accepts.
    user_id          uuid REFERENCES users ON DELETE CASCADE,
    email            email_address NOT NULL,
    -- The captain who last typed email. No other captain may read it.
    email_entered_by uuid REFERENCES users ON DELETE SET NULL,
    status           text NOT NULL CHECK (status IN ('pending_signup', 'active')),
    role             text NOT NULL CHECK (role IN ('captain', 'member')),
    added_at         timestamptz NOT NULL,
    UNIQUE (team_id, email),
    CHECK (status <> 'active' OR user_id IS NOT NULL),
    CHECK (role <> 'captain' OR status = 'active')
);
CREATE INDEX ON team_members (user_id);
CREATE INDEX ON team_members (email);
CREATE INDEX ON team_members (email_entered_by);
CREATE UNIQUE INDEX team_members_one_captain ON team_members (team_id) WHERE role = 'captain';

CREATE TABLE join_requests (
    id         uuid PRIMARY KEY,
    team_id    uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    status     text NOT NULL CHECK (status IN ('pending', 'approved', 'declined')),
    created_at timestamptz NOT NULL,
    decided_at timestamptz
);
CREATE UNIQUE INDEX join_requests_one_pending ON join_requests (team_id, user_id)
    WHERE status = 'pending';
CREATE INDEX ON join_requests (user_id);
