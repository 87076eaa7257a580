-- +goose Up

CREATE TABLE accounts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    google_subject text NOT NULL UNIQUE,
    premium_expires_at timestamptz,
    failed_join_count integer NOT NULL DEFAULT 0,
    last_failed_join_at timestamptz
);

CREATE TABLE devices (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    -- Chosen by the phone, so it identifies a device only within its account.
    client_id uuid NOT NULL,
    -- Session tokens name this value; replacing it revokes them.
    session_id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
    name text NOT NULL,
    public_key text NOT NULL,
    session_renewed_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (account_id, client_id)
);

-- +goose Down
DROP TABLE devices, accounts;
