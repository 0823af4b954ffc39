-- +goose Up
CREATE TABLE registered_bills (
    id                   uuid PRIMARY KEY,
    barcode              text NOT NULL CONSTRAINT registered_bills_barcode UNIQUE,
    payee_name           text NOT NULL,
    payee_tax_id         text NOT NULL,
    amount_cents         bigint NOT NULL CHECK (amount_cents >= 0), -- 0 when the payer supplies it.
    due_date             date,
    fine_pct             numeric NOT NULL CHECK (fine_pct >= 0),
    monthly_interest_pct numeric NOT NULL CHECK (monthly_interest_pct >= 0),
    created_at           timestamptz NOT NULL
);
CREATE INDEX registered_bills_page ON registered_bills (created_at, id);

CREATE TABLE bill_payments (
    transaction_id uuid PRIMARY KEY REFERENCES transactions,
    barcode        text NOT NULL,
    total_cents    bigint NOT NULL CHECK (total_cents > 0),
    is_repeatable  boolean NOT NULL,
    created_at     timestamptz NOT NULL,
    returned_at    timestamptz
);
CREATE INDEX bill_payments_history ON bill_payments (barcode, created_at);
CREATE UNIQUE INDEX bill_payments_once ON bill_payments (barcode) WHERE NOT is_repeatable AND returned_at IS NULL;
