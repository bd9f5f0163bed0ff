-- btree_gist is a trusted extension: the owner of the database can create it.
CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE DOMAIN weapon_category AS text
    CHECK (VALUE IN ('pistol', 'smg', 'ar', 'dmr', 'lmg', 'mmg', 'hmg', 'sniper'));

CREATE TABLE events (
    id                  uuid PRIMARY KEY,
    field_id            uuid NOT NULL REFERENCES fields,
    organizer_id        uuid REFERENCES users ON DELETE SET NULL,
    title               text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 80),
    description         text NOT NULL CHECK (char_length(description) <= 4000),
    arrival_at          timestamptz NOT NULL,
    briefing_at         timestamptz NOT NULL,
    chrono_at           timestamptz NOT NULL,
    start_at            timestamptz NOT NULL,
    debrief_at          timestamptz NOT NULL,
    end_at              timestamptz NOT NULL,
    capacity            integer NOT NULL CHECK (capacity BETWEEN 1 AND 5000),
    fee_cents           integer NOT NULL CHECK (fee_cents BETWEEN 0 AND 50000),
    approval_mode       text NOT NULL CHECK (approval_mode IN ('manual', 'auto')),
    status              text NOT NULL
        CHECK (status IN ('draft', 'published', 'cancelled', 'finished')),
    cancellation_reason text,
    created_at          timestamptz NOT NULL,
    archived_at         timestamptz,
    CONSTRAINT events_schedule_order CHECK (
        arrival_at <= briefing_at AND briefing_at <= chrono_at AND chrono_at <= start_at
        AND start_at < debrief_at AND debrief_at <= end_at
    )
);
CREATE INDEX ON events (organizer_id, start_at, id);
CREATE INDEX ON events (field_id);
-- Discover applies all its filters without reading the table.
CREATE INDEX events_published_by_field ON events (field_id, start_at, id) INCLUDE (arrival_at, end_at)
    WHERE status = 'published';
CREATE INDEX events_published_by_start ON events (start_at, id) INCLUDE (field_id, arrival_at, end_at)
    WHERE status = 'published';

-- The parts that an event uses, whatever its status.
CREATE TABLE event_field_parts (
    event_id      uuid NOT NULL REFERENCES events ON DELETE CASCADE,
    field_part_id uuid NOT NULL REFERENCES field_parts,
    PRIMARY KEY (event_id, field_part_id)
);
CREATE INDEX ON event_field_parts (field_part_id);

-- Only published and finished events have bookings. tstzrange is half-open by default.
CREATE TABLE field_part_bookings (
    event_id      uuid NOT NULL REFERENCES events ON DELETE CASCADE,
    field_part_id uuid NOT NULL REFERENCES field_parts,
    arrival_at    timestamptz NOT NULL,
    end_at        timestamptz NOT NULL,
    PRIMARY KEY (event_id, field_part_id),
    CHECK (arrival_at < end_at),
    CONSTRAINT field_part_bookings_no_overlap
        EXCLUDE USING gist (field_part_id WITH =, tstzrange(arrival_at, end_at) WITH &&)
);

CREATE TABLE weapon_rules (
    event_id         uuid NOT NULL REFERENCES events ON DELETE CASCADE,
    category         weapon_category NOT NULL,
    max_fps          integer NOT NULL CHECK (max_fps BETWEEN 100 AND 700),
    max_joules       numeric(4, 2) NOT NULL CHECK (max_joules > 0),
    min_engagement_m integer NOT NULL CHECK (min_engagement_m >= 0),
    mag_capacity     integer CHECK (mag_capacity > 0),
    PRIMARY KEY (event_id, category)
);

CREATE TABLE grenade_rules (
    event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
    kind     text NOT NULL CHECK (kind IN ('grenade', 'launcher')),
    type     text NOT NULL CHECK (type IN ('spring', 'gas', 'pyro')),
    allowed  boolean NOT NULL,
    note     text,
    PRIMARY KEY (event_id, kind, type)
);

-- Staff are matched to accounts by email, so a marshal can be named before signing up.
CREATE TABLE event_staff_members (
    id       uuid PRIMARY KEY,
    event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
    email    email_address NOT NULL,
    added_at timestamptz NOT NULL,
    UNIQUE (event_id, email)
);
CREATE INDEX ON event_staff_members (email);
