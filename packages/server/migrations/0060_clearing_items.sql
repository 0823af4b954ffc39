-- +goose Up
CREATE TABLE clearing_items (
    id           uuid PRIMARY KEY,
    source_kind  text NOT NULL,
    source_id    uuid NOT NULL,
    amount_cents bigint NOT NULL CHECK (amount_cents > 0),
    payee        jsonb NOT NULL,
    description  text NOT NULL,
    created_at   timestamptz NOT NULL
);
