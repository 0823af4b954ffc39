-- +goose Up
CREATE TABLE investor_assessments (
    id          uuid PRIMARY KEY,
    customer_id uuid NOT NULL REFERENCES customers,
    answers     jsonb NOT NULL,
    score       smallint NOT NULL,
    profile     text NOT NULL,
    cap_reason  text NOT NULL,
    created_at  timestamptz NOT NULL
);
CREATE INDEX investor_assessments_customer ON investor_assessments (customer_id, created_at, id);

CREATE TABLE investment_products (
    id              uuid PRIMARY KEY,
    code            text NOT NULL CONSTRAINT investment_products_code UNIQUE,
    instrument      text NOT NULL CHECK (instrument IN ('cdb', 'lca', 'fund', 'stock')),
    name            text NOT NULL,
    risk            smallint NOT NULL CHECK (risk BETWEEN 1 AND 5),
    min_cents       bigint NOT NULL CHECK (min_cents > 0),
    settlement_days smallint NOT NULL CHECK (settlement_days >= 0),
    cdi_pct         numeric NOT NULL CHECK ((cdi_pct > 0) = (instrument IN ('cdb', 'lca'))),
    is_open         boolean NOT NULL,
    created_at      timestamptz NOT NULL
);

CREATE TABLE investment_prices (
    product_id uuid NOT NULL REFERENCES investment_products,
    priced_at  timestamptz NOT NULL,
    unit_price numeric NOT NULL CHECK (unit_price > 0),
    PRIMARY KEY (product_id, priced_at)
);

CREATE TABLE investment_price_imports (
    id           uuid PRIMARY KEY,
    rows         jsonb NOT NULL,
    created_at   timestamptz NOT NULL,
    published_at timestamptz
);

CREATE TABLE cdi_rates (
    effective_on date PRIMARY KEY,
    annual_pct   numeric NOT NULL CHECK (annual_pct > 0)
);

CREATE TABLE investment_positions (
    id            uuid PRIMARY KEY,
    customer_id   uuid NOT NULL REFERENCES customers,
    customer_kind text NOT NULL,
    account_id    uuid NOT NULL REFERENCES accounts,
    product_id    uuid NOT NULL REFERENCES investment_products,
    UNIQUE (customer_id, product_id)
);

CREATE TABLE investment_lots (
    id           uuid PRIMARY KEY,
    position_id  uuid NOT NULL REFERENCES investment_positions,
    quantity     numeric NOT NULL CHECK (quantity >= 0),
    cost_cents   bigint NOT NULL CHECK (cost_cents >= 0),
    purchased_at timestamptz NOT NULL,
    release_on   date
);
CREATE INDEX investment_lots_held ON investment_lots (position_id) WHERE quantity > 0;

CREATE TABLE investment_orders (
    id               uuid PRIMARY KEY,
    position_id      uuid NOT NULL REFERENCES investment_positions,
    customer_id      uuid NOT NULL REFERENCES customers,
    product_id       uuid NOT NULL REFERENCES investment_products,
    side             text NOT NULL CHECK (side IN ('buy', 'sell')),
    status           text NOT NULL CHECK (status IN ('placed', 'filled', 'rejected', 'cancelled')),
    amount_cents     bigint NOT NULL CHECK (amount_cents >= 0),
    quantity         numeric NOT NULL CHECK (quantity >= 0),
    unit_price       numeric NOT NULL,
    refund_cents     bigint NOT NULL CHECK (refund_cents >= 0),
    cost_cents       bigint NOT NULL,
    iof_cents        bigint NOT NULL,
    income_tax_cents bigint NOT NULL,
    transaction_id   uuid REFERENCES transactions,
    created_at       timestamptz NOT NULL,
    filled_at        timestamptz CHECK ((filled_at IS NOT NULL) = (status = 'filled')),
    settle_on        date,
    settled_at       timestamptz
);
CREATE INDEX investment_orders_history ON investment_orders (customer_id, created_at, id);
CREATE INDEX investment_orders_position ON investment_orders (position_id, filled_at);
CREATE INDEX investment_orders_placed ON investment_orders (created_at) WHERE status = 'placed';
CREATE INDEX investment_orders_unsettled ON investment_orders (settle_on)
    WHERE settle_on IS NOT NULL AND settled_at IS NULL;

CREATE TABLE investment_risk_acknowledgements (
    order_id     uuid PRIMARY KEY REFERENCES investment_orders,
    profile      text NOT NULL,
    product_risk smallint NOT NULL,
    created_at   timestamptz NOT NULL
);
