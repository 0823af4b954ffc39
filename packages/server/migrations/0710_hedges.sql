-- +goose Up

-- The status expired is not stored: it is a quoted request whose quote has reached expires_at.
CREATE TABLE hedge_requests (
    id               uuid PRIMARY KEY,
    customer_id      uuid NOT NULL REFERENCES customers,
    account_id       uuid NOT NULL REFERENCES accounts,
    kind             text NOT NULL CHECK (kind IN ('commodity', 'ndf', 'swap')),
    underlying       market_symbol NOT NULL,
    quantity         numeric NOT NULL CHECK (quantity > 0),
    unit             text NOT NULL,
    direction        text NOT NULL CHECK (direction IN ('sell', 'buy')),
    maturity         date NOT NULL,
    fixing_date      date NOT NULL,
    status           text NOT NULL CHECK (status IN ('requested', 'quoted', 'accepted', 'settled', 'cancelled')),
    decline_reason   text NOT NULL,
    fixing           numeric,
    receivable_cents bigint NOT NULL,
    transaction_id   uuid REFERENCES transactions,
    created_at       timestamptz NOT NULL,
    requested_at     timestamptz NOT NULL,
    accepted_at      timestamptz,
    closed_at        timestamptz,
    CHECK ((status = 'settled') = (fixing IS NOT NULL))
);
CREATE INDEX hedge_requests_by_customer ON hedge_requests (customer_id, created_at, id);
CREATE INDEX hedge_requests_by_status ON hedge_requests (status, created_at, id);
CREATE INDEX hedge_requests_queue ON hedge_requests (status, requested_at, id);
CREATE INDEX hedge_requests_due ON hedge_requests (maturity, id) WHERE status = 'accepted';

CREATE TABLE hedge_quotes (
    id                 uuid PRIMARY KEY,
    hedge_request_id   uuid NOT NULL REFERENCES hedge_requests,
    price              numeric NOT NULL CHECK (price >= 0),
    locked_price       numeric NOT NULL CHECK (locked_price > 0),
    initial_ptax       numeric,
    business_day_count integer,
    created_at         timestamptz NOT NULL,
    expires_at         timestamptz NOT NULL,
    withdrawn_at       timestamptz
);
CREATE UNIQUE INDEX hedge_quotes_current ON hedge_quotes (hedge_request_id) WHERE withdrawn_at IS NULL;
