CREATE TABLE registrations (
    id               uuid PRIMARY KEY,
    event_id         uuid NOT NULL REFERENCES events ON DELETE CASCADE,
    -- user_id is NULL until the email signs up. Both are NULL after the account is deleted.
    user_id          uuid REFERENCES users ON DELETE SET NULL,
    email            email_address,
    team_id          uuid REFERENCES teams,
    status           text NOT NULL
        CHECK (status IN ('pending', 'approved', 'rejected', 'cancelled', 'checked_in')),
    booking_code     text NOT NULL CHECK (booking_code ~ '^[A-HJ-NP-Z2-9]{10}$'),
    -- Orders the waitlist. Registering again after a cancellation takes a new value.
    queue_number     bigserial,
    rejection_reason text,
    created_at       timestamptz NOT NULL,
    decided_at       timestamptz,
    UNIQUE (email, event_id),
    UNIQUE (booking_code, event_id)
);
CREATE INDEX ON registrations (event_id, status, queue_number);
-- The capacity check runs under the event's lock. With the index above it would read the waitlist too.
CREATE INDEX registrations_occupying ON registrations (event_id) WHERE status IN ('approved', 'checked_in');
CREATE INDEX ON registrations (user_id, event_id);
CREATE INDEX ON registrations (team_id, event_id) WHERE team_id IS NOT NULL;

CREATE TABLE registration_status_changes (
    id              bigint GENERATED ALWAYS AS IDENTITY,
    registration_id uuid NOT NULL REFERENCES registrations ON DELETE CASCADE,
    status          text NOT NULL,
    changed_at      timestamptz NOT NULL,
    PRIMARY KEY (registration_id, id)
);

CREATE TABLE announcements (
    id         uuid PRIMARY KEY,
    event_id   uuid NOT NULL REFERENCES events ON DELETE CASCADE,
    text       text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 4000),
    created_at timestamptz NOT NULL
);
CREATE INDEX ON announcements (event_id, created_at);
