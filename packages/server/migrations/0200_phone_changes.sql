-- +goose Up
CREATE TABLE phone_changes (
    id               uuid PRIMARY KEY,
    account_id       uuid NOT NULL REFERENCES accounts,
    customer_id      uuid NOT NULL REFERENCES customers,
    old_phone        text NOT NULL,
    new_phone        text NOT NULL,
    status           text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected', 'cancelled')),
    rejection_reason text NOT NULL,
    created_at       timestamptz NOT NULL,
    closed_at        timestamptz
);
CREATE UNIQUE INDEX phone_changes_one_pending ON phone_changes (account_id) WHERE status = 'pending';
CREATE INDEX phone_changes_account_id ON phone_changes (account_id, id);
CREATE INDEX phone_changes_list ON phone_changes (status, created_at, id);
