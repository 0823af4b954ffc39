-- +goose Up
CREATE TABLE pix_charges (
    id             uuid PRIMARY KEY,
    account_id     uuid NOT NULL REFERENCES accounts,
    pix_key_id     uuid REFERENCES pix_keys ON DELETE SET NULL,
    pix_key        text NOT NULL,
    txid           text NOT NULL UNIQUE,
    amount_cents   bigint NOT NULL CHECK (amount_cents > 0),
    description    text NOT NULL,
    br_code        text NOT NULL,
    transaction_id uuid REFERENCES transactions,
    created_at     timestamptz NOT NULL,
    cancelled_at   timestamptz
);
CREATE INDEX pix_charges_list ON pix_charges (account_id, created_at, id);
CREATE INDEX pix_charges_pix_key_id ON pix_charges (pix_key_id);

CREATE TABLE email_codes (
    id            uuid PRIMARY KEY,
    account_id    uuid NOT NULL REFERENCES accounts,
    email         text NOT NULL,
    code_digest   bytea NOT NULL,
    attempt_count integer NOT NULL,
    is_verified   boolean NOT NULL,
    expires_at    timestamptz NOT NULL
);
CREATE INDEX email_codes_account_id ON email_codes (account_id);

CREATE TABLE incoming_credits (
    id                 uuid PRIMARY KEY,
    external_reference text NOT NULL,
    account_id         uuid NOT NULL REFERENCES accounts,
    kind               text NOT NULL CHECK (kind IN ('pix_in', 'ted_in')),
    amount_cents       bigint NOT NULL CHECK (amount_cents > 0),
    recipient_name     text NOT NULL,
    recipient_tax_id   text NOT NULL,
    payer_name         text NOT NULL,
    payer_tax_id       text NOT NULL,
    payer_institution  text NOT NULL,
    description        text NOT NULL,
    txid               text NOT NULL,
    status             text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected')),
    requester_id       uuid NOT NULL REFERENCES staff_members,
    reviewer_id        uuid REFERENCES staff_members,
    created_at         timestamptz NOT NULL,
    reviewed_at        timestamptz,
    CHECK (status <> 'approved' OR reviewer_id <> requester_id)
);
-- A rejected credit frees its reference, so that a typing mistake can be recorded again.
CREATE UNIQUE INDEX incoming_credits_reference ON incoming_credits (upper(external_reference)) WHERE status <> 'rejected';
CREATE INDEX incoming_credits_list ON incoming_credits (status, created_at, id);
