-- +goose Up
CREATE TABLE properties (
    id         uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts,
    code       integer NOT NULL CHECK (code BETWEEN 1 AND 999),
    name       text NOT NULL,
    UNIQUE (account_id, code)
);
CREATE UNIQUE INDEX properties_unique_name ON properties (account_id, fold_text(name));

CREATE TABLE annotations (
    transaction_id   uuid PRIMARY KEY REFERENCES transactions,
    account_id       uuid NOT NULL,
    counterparty_key text NOT NULL, -- Copied from cash_book_entries, so that a suggestion is one index lookup.
    category         text NOT NULL,
    property_id      uuid REFERENCES properties ON DELETE SET NULL,
    document_type    text NOT NULL,
    document_number  text NOT NULL,
    added_tax_id     text NOT NULL,
    updated_at       timestamptz NOT NULL
);
CREATE INDEX annotations_counterparty ON annotations (account_id, counterparty_key, updated_at, transaction_id);
CREATE INDEX annotations_property ON annotations (property_id);

-- Every transaction, in exactly one category.
CREATE VIEW cash_book_entries AS
SELECT transactions.*, property_id, document_type, document_number, added_tax_id,
    CASE WHEN amount_cents > 0 THEN 'in:' ELSE 'out:' END
        || coalesce(nullif(counterparty_tax_id, ''), 'name:' || fold_text(counterparty_name)) AS counterparty_key,
    CASE
        WHEN status = 'reversed' OR reversed_transaction_id IS NOT NULL THEN 'reversal'
        WHEN category IS NOT NULL THEN category
        WHEN kind IN ('investment', 'consortium', 'hedge') THEN kind
        WHEN counterparty_tax_id = holder_tax_id THEN 'own_transfer'
        ELSE 'unclassified'
    END AS category
FROM transactions
LEFT JOIN annotations ON annotations.transaction_id = transactions.id;
