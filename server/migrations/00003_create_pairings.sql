-- +goose Up

CREATE TABLE pairing_codes (
    device_id uuid PRIMARY KEY REFERENCES devices ON DELETE CASCADE,
    -- HMAC-SHA256 of the code. It locates the one row whose bcrypt hash is then verified.
    lookup_hash bytea NOT NULL UNIQUE,
    bcrypt_hash bytea NOT NULL,
    expires_at timestamptz NOT NULL
);

-- A pairing is two rows that reference each other, so deleting either one deletes both.
CREATE TABLE pairings (
    device_id uuid PRIMARY KEY REFERENCES devices ON DELETE CASCADE,
    partner_id uuid NOT NULL UNIQUE REFERENCES pairings ON DELETE CASCADE,
    role text NOT NULL CHECK (role IN ('delivery', 'nav')),
    CHECK (device_id <> partner_id)
);

-- Each instance renews the leases of its sockets, which also restores this table after a crash.
CREATE UNLOGGED TABLE socket_leases (
    id uuid PRIMARY KEY,
    device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);

CREATE INDEX ON socket_leases (device_id);

-- internal/socket/event.go decodes the payload.
CREATE FUNCTION notify_device(device_id uuid, details jsonb DEFAULT '{}') RETURNS void
LANGUAGE sql
RETURN pg_notify('device_events', (jsonb_build_object('deviceId', device_id) || details)::text);

-- Triggers send the notifications below so that cascading deletes send them too.

-- +goose StatementBegin
CREATE FUNCTION notify_device_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM notify_device(OLD.id);
    PERFORM notify_device(partner_id) FROM pairings WHERE device_id = OLD.id;
    RETURN NULL;
END $$;

CREATE FUNCTION notify_pairing_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM notify_device(coalesce(NEW.device_id, OLD.device_id));
    RETURN NULL;
END $$;

CREATE FUNCTION notify_presence_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM notify_device(partner_id)
    FROM pairings WHERE device_id = coalesce(NEW.device_id, OLD.device_id);
    RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER notify_change AFTER UPDATE OF session_id, name OR DELETE ON devices
FOR EACH ROW EXECUTE FUNCTION notify_device_change();

CREATE TRIGGER notify_change AFTER INSERT OR DELETE ON pairings
FOR EACH ROW EXECUTE FUNCTION notify_pairing_change();

CREATE TRIGGER notify_change AFTER INSERT OR DELETE ON socket_leases
FOR EACH ROW EXECUTE FUNCTION notify_presence_change();

-- +goose Down
DROP TRIGGER notify_change ON devices;
DROP TABLE socket_leases, pairings, pairing_codes;
DROP FUNCTION notify_presence_change, notify_pairing_change, notify_device_change, notify_device;
