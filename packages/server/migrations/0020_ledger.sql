-- +goose Up
CREATE SEQUENCE account_numbers START 100001;

CREATE TABLE accounts (
    id                        uuid PRIMARY KEY,
    customer_id               uuid NOT NULL UNIQUE REFERENCES customers,
    branch                    text NOT NULL,
    number                    text NOT NULL UNIQUE,
    balance_cents             bigint NOT NULL CHECK (balance_cents >= 0),
    receivable_cents          bigint NOT NULL CHECK (receivable_cents >= 0),
    night_limit_cents         bigint NOT NULL CHECK (night_limit_cents >= 0),
    pending_night_limit_cents bigint CHECK (pending_night_limit_cents >= 0),
    pending_night_limit_at    timestamptz,
    recovered_at              timestamptz,
    updated_at                timestamptz NOT NULL
) WITH (fillfactor = 80); -- Leaves room for heap-only updates of the balance.

CREATE TABLE journal_entries (
    id                uuid PRIMARY KEY,
    reversed_entry_id uuid REFERENCES journal_entries,
    created_at        timestamptz NOT NULL
);
CREATE UNIQUE INDEX journal_entries_one_reversal ON journal_entries (reversed_entry_id)
    WHERE reversed_entry_id IS NOT NULL;

CREATE TABLE postings (
    entry_id         uuid NOT NULL REFERENCES journal_entries,
    line_number      smallint NOT NULL,
    account_id       uuid REFERENCES accounts,
    internal_account text,
    amount_cents     bigint NOT NULL CHECK (amount_cents <> 0),
    PRIMARY KEY (entry_id, line_number),
    CHECK ((account_id IS NULL) <> (internal_account IS NULL))
);
CREATE INDEX postings_internal_account ON postings (internal_account) INCLUDE (amount_cents)
    WHERE internal_account IS NOT NULL;

CREATE TABLE transactions (
    id                           uuid PRIMARY KEY,
    account_id                   uuid NOT NULL REFERENCES accounts,
    entry_id                     uuid NOT NULL REFERENCES journal_entries,
    kind                         text NOT NULL,
    amount_cents                 bigint NOT NULL,
    status                       text NOT NULL,
    holder_name                  text NOT NULL,
    holder_tax_id                text NOT NULL,
    holder_institution           text NOT NULL,
    counterparty_name            text NOT NULL,
    counterparty_tax_id          text NOT NULL,
    counterparty_institution     text NOT NULL,
    is_counterparty_tax_id_typed boolean NOT NULL,
    description                  text NOT NULL,
    label                        jsonb,
    details                      jsonb NOT NULL,
    idempotency_key              uuid NOT NULL,
    reversed_transaction_id      uuid REFERENCES transactions,
    created_at                   timestamptz NOT NULL,
    execute_at                   timestamptz,
    completed_at                 timestamptz
);
CREATE INDEX transactions_statement ON transactions (account_id, created_at, id) INCLUDE (amount_cents);

-- +goose StatementBegin
CREATE FUNCTION reject_modification() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION 'table=% is append-only; operation=% is not allowed', TG_TABLE_NAME, TG_OP;
END $$;

CREATE FUNCTION check_entry_balance() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF (SELECT sum(amount_cents) FROM postings WHERE entry_id = NEW.entry_id) <> 0 THEN
        RAISE EXCEPTION 'postings of entry_id=% do not sum to zero', NEW.entry_id;
    END IF;
    RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER journal_entries_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON journal_entries
    FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();
CREATE TRIGGER postings_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON postings
    FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();
CREATE CONSTRAINT TRIGGER postings_sum_to_zero AFTER INSERT ON postings
    DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION check_entry_balance();
