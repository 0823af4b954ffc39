-- +goose Up
CREATE TABLE clearing_batches (
    id          uuid PRIMARY KEY,
    number      integer NOT NULL UNIQUE,
    item_count  integer NOT NULL,
    total_cents bigint NOT NULL,
    creator_id  uuid NOT NULL REFERENCES staff_members,
    created_at  timestamptz NOT NULL
);
CREATE INDEX clearing_batches_list ON clearing_batches (created_at, id);

CREATE TABLE clearing_items (
    id           uuid PRIMARY KEY,
    source_kind  text NOT NULL,
    source_id    uuid NOT NULL,
    amount_cents bigint NOT NULL CHECK (amount_cents > 0),
    payee        jsonb NOT NULL,
    description  text NOT NULL,
    batch_id     uuid REFERENCES clearing_batches,
    created_at   timestamptz NOT NULL
);
CREATE INDEX clearing_items_by_batch ON clearing_items (batch_id, created_at, id) WHERE batch_id IS NOT NULL;
CREATE INDEX clearing_items_waiting ON clearing_items (created_at, id) WHERE batch_id IS NULL;

CREATE TABLE clearing_returns (
    id           uuid PRIMARY KEY,
    item_id      uuid NOT NULL REFERENCES clearing_items,
    reason       text NOT NULL,
    status       text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected')),
    requester_id uuid NOT NULL REFERENCES staff_members,
    reviewer_id  uuid REFERENCES staff_members,
    created_at   timestamptz NOT NULL,
    reviewed_at  timestamptz,
    CHECK (status <> 'approved' OR reviewer_id <> requester_id)
);
CREATE UNIQUE INDEX clearing_returns_one_per_item ON clearing_returns (item_id) WHERE status <> 'rejected';
CREATE INDEX clearing_returns_list ON clearing_returns (status, created_at, id);
