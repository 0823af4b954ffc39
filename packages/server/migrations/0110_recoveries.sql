-- +goose Up
CREATE TABLE recoveries (
    id            uuid PRIMARY KEY,
    customer_id   uuid REFERENCES customers, -- NULL when no account has the claimed tax ID.
    status        text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected', 'cancelled', 'expired')),
    token_digest  bytea NOT NULL UNIQUE,
    code          text NOT NULL,
    document_id   uuid NOT NULL,
    contact_phone text NOT NULL,
    device_name   text NOT NULL,
    credential_id bytea NOT NULL,
    user_handle   bytea NOT NULL,
    public_key    bytea NOT NULL,
    flags         smallint NOT NULL,
    sign_count    bigint NOT NULL,
    created_at    timestamptz NOT NULL,
    expires_at    timestamptz NOT NULL
);
CREATE INDEX recoveries_customer_id ON recoveries (customer_id);
CREATE INDEX recoveries_pending ON recoveries (expires_at) WHERE status = 'pending';
