CREATE TABLE notifications (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind       text NOT NULL CHECK (kind IN ('approval', 'team_request', 'new_event')),
    payload    jsonb NOT NULL,
    created_at timestamptz NOT NULL,
    read_at    timestamptz
);
CREATE INDEX ON notifications (user_id, created_at, id);
CREATE INDEX ON notifications (created_at);
CREATE INDEX ON notifications ((payload ->> 'actorId')) WHERE payload ->> 'actorId' IS NOT NULL;

-- The transaction that causes a notification writes one row here, whatever the recipient count.
-- A worker expands the row into notifications and outgoing_mails, then deletes it.
CREATE TABLE notification_outbox (
    id               bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    -- Empty for a published event, whose recipients the worker selects by distance.
    recipient_emails jsonb NOT NULL,
    payload          jsonb NOT NULL,
    created_at       timestamptz NOT NULL,
    attempt_count    integer NOT NULL DEFAULT 0,
    next_attempt_at  timestamptz NOT NULL DEFAULT '-infinity'
);
CREATE INDEX ON notification_outbox (next_attempt_at, id);

CREATE TABLE outgoing_mails (
    id              bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    recipient       email_address NOT NULL,
    subject         text NOT NULL,
    body            text NOT NULL,
    attempt_count   integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL DEFAULT '-infinity'
);
CREATE INDEX ON outgoing_mails (next_attempt_at, id);
