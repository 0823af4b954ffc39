-- +goose Up

-- The SQL twin of usertext.FoldText, for searches that ignore accents and letter case.
CREATE FUNCTION fold_text(text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN lower(regexp_replace(normalize($1, NFD), '[\u0300-\u036f]', '', 'g'));

CREATE TABLE customers (
    id               uuid PRIMARY KEY,
    tax_id           text NOT NULL,
    kind             text NOT NULL CHECK (kind IN ('individual', 'company')),
    legal_name       text NOT NULL,
    birth_date       date NOT NULL, -- A company's founding date.
    phone            text NOT NULL,
    activity         text NOT NULL CHECK (activity IN ('crops', 'cattle', 'mixed', 'agro_industry')),
    status           text NOT NULL CHECK (status IN ('pending_review', 'active', 'rejected', 'blocked')),
    investor_profile text CHECK (investor_profile IN ('conservative', 'moderate', 'aggressive')),
    created_at       timestamptz NOT NULL
);
-- Applications are excluded, so a false one neither blocks the real owner nor reveals a customer.
CREATE UNIQUE INDEX customers_approved_tax_id ON customers (tax_id) WHERE status IN ('active', 'blocked');

CREATE TABLE passkeys (
    id            uuid PRIMARY KEY,
    customer_id   uuid NOT NULL REFERENCES customers,
    name          text NOT NULL,
    credential_id bytea NOT NULL UNIQUE,
    user_handle   bytea NOT NULL,
    public_key    bytea NOT NULL,
    flags         smallint NOT NULL,
    sign_count    bigint NOT NULL,
    created_at    timestamptz NOT NULL,
    revoked_at    timestamptz
);
CREATE INDEX passkeys_customer_id ON passkeys (customer_id);

CREATE TABLE sessions (
    id          uuid PRIMARY KEY,
    customer_id uuid NOT NULL REFERENCES customers,
    passkey_id  uuid NOT NULL REFERENCES passkeys,
    device_name text NOT NULL,
    created_at  timestamptz NOT NULL,
    renewed_at  timestamptz NOT NULL,
    expires_at  timestamptz NOT NULL,
    revoked_at  timestamptz
);
CREATE INDEX sessions_customer_id ON sessions (customer_id);

CREATE TABLE challenges (
    id              uuid PRIMARY KEY,
    purpose         text NOT NULL,
    subject         text NOT NULL,
    idempotency_key uuid,
    request_digest  bytea,
    session_data    json NOT NULL,
    expires_at      timestamptz NOT NULL
);
CREATE INDEX challenges_idempotency_key ON challenges (idempotency_key) WHERE idempotency_key IS NOT NULL;

-- customer_id has no foreign key: its share lock would turn each payment's lock on the customer
-- row, taken inside a savepoint, into a multixact.
CREATE TABLE idempotency_records (
    customer_id    uuid NOT NULL,
    key            uuid NOT NULL,
    request_digest bytea NOT NULL,
    result         json,
    refusal        json,
    created_at     timestamptz NOT NULL,
    PRIMARY KEY (customer_id, key)
);
