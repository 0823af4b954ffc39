-- +goose Up

-- A wire's status and execution time are those of its transaction.
CREATE TABLE wires (
    transaction_id uuid PRIMARY KEY REFERENCES transactions,
    account_id     uuid NOT NULL REFERENCES accounts,
    payee          jsonb NOT NULL,
    created_at     timestamptz NOT NULL
);
CREATE INDEX wires_by_account ON wires (account_id, created_at);

CREATE INDEX transactions_scheduled ON transactions (account_id, execute_at) WHERE status = 'pending';
