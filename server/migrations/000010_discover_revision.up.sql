-- The one row of this table takes a new value in every transaction that changes an event or a field.
CREATE TABLE discover_revision (revision uuid NOT NULL);
INSERT INTO discover_revision VALUES (gen_random_uuid());

CREATE FUNCTION renew_discover_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE discover_revision SET revision = gen_random_uuid();
    RETURN NULL;
END $$;

-- A deferred trigger runs at commit, so its lock is the last one taken and cannot deadlock.
-- Inserts need none: a new event is a draft, and a new field has no event.
CREATE CONSTRAINT TRIGGER renew_discover_revision AFTER UPDATE OR DELETE ON events
    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION renew_discover_revision();
CREATE CONSTRAINT TRIGGER renew_discover_revision AFTER UPDATE ON fields
    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION renew_discover_revision();
