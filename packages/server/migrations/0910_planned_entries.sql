-- +goose Up
CREATE TABLE planned_entries (
    id           uuid PRIMARY KEY,
    account_id   uuid NOT NULL REFERENCES accounts,
    description  text NOT NULL,
    direction    text NOT NULL CHECK (direction IN ('in', 'out')),
    amount_cents bigint NOT NULL CHECK (amount_cents > 0),
    start_date   date NOT NULL,
    is_monthly   boolean NOT NULL,
    end_date     date CHECK (end_date >= start_date)
);
CREATE INDEX planned_entries_account ON planned_entries (account_id);
