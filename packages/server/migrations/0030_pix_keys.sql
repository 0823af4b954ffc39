-- +goose Up
CREATE TABLE pix_keys (
    id         uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts,
    type       text NOT NULL CHECK (type IN ('taxId', 'phone', 'email', 'random')),
    value      text NOT NULL UNIQUE,
    created_at timestamptz NOT NULL
);
CREATE INDEX pix_keys_account_id ON pix_keys (account_id);

CREATE INDEX transactions_paid_pix_key ON transactions (account_id, (details ->> 'pixKey')) WHERE kind = 'pix_out';
