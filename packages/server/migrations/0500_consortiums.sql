-- +goose Up
CREATE TABLE consortium_groups (
    id                 uuid PRIMARY KEY,
    name               text NOT NULL,
    category           text NOT NULL CHECK (category IN ('cattle', 'tractor', 'vehicle', 'property')),
    credit_value_cents bigint NOT NULL CHECK (credit_value_cents > 0),
    term_months        integer NOT NULL CHECK (term_months > 1),
    admin_fee_pct      numeric NOT NULL CHECK (admin_fee_pct >= 0),
    reserve_fund_pct   numeric NOT NULL CHECK (reserve_fund_pct >= 0),
    due_day            integer NOT NULL CHECK (due_day BETWEEN 1 AND 28),
    slots_total        integer NOT NULL,
    slots_open         integer NOT NULL CHECK (slots_open BETWEEN 0 AND slots_total),
    last_quota_number  integer NOT NULL,
    next_draw_at       timestamptz NOT NULL,
    bid_cutoff_at      timestamptz NOT NULL CHECK (bid_cutoff_at < next_draw_at),
    owed_fee_cents     bigint NOT NULL CHECK (owed_fee_cents >= 0),
    owed_reserve_cents bigint NOT NULL CHECK (owed_reserve_cents >= 0),
    created_at         timestamptz NOT NULL
);
CREATE INDEX consortium_groups_next_draw ON consortium_groups (next_draw_at);
CREATE INDEX consortium_groups_list ON consortium_groups (created_at, id);
CREATE INDEX consortium_groups_open ON consortium_groups (credit_value_cents, id) WHERE slots_open > 0;

CREATE TABLE quotas (
    id                       uuid PRIMARY KEY,
    group_id                 uuid NOT NULL REFERENCES consortium_groups,
    customer_id              uuid NOT NULL REFERENCES customers,
    account_id               uuid NOT NULL REFERENCES accounts,
    number                   integer NOT NULL,
    status                   text NOT NULL CHECK (status IN ('active', 'awarded', 'letter_used', 'cancelled', 'defaulted')),
    debt_cents               bigint NOT NULL CHECK (debt_cents >= 0),
    late_charges_cents       bigint NOT NULL,
    last_paid_number         integer NOT NULL,
    next_due_date            date,
    is_auto_debit_enabled    boolean NOT NULL,
    auto_debit_attempt_date  date,
    is_full_refund_forfeited boolean NOT NULL,
    letter_value_cents       bigint NOT NULL,
    letter_available_cents   bigint NOT NULL CHECK (letter_available_cents BETWEEN 0 AND letter_value_cents),
    letter_applied_cents     bigint NOT NULL,
    refund_cents             bigint NOT NULL,
    refund_date              date,
    is_refund_paid           boolean NOT NULL,
    created_at               timestamptz NOT NULL,
    UNIQUE (group_id, number)
);
CREATE INDEX quotas_by_customer ON quotas (customer_id);
CREATE INDEX quotas_by_group ON quotas (group_id, created_at, id);
CREATE INDEX quotas_next_due ON quotas (next_due_date) WHERE next_due_date IS NOT NULL;
CREATE INDEX quotas_unpaid_refunds ON quotas (refund_date) WHERE refund_date IS NOT NULL AND NOT is_refund_paid;

CREATE TABLE quota_contracts (
    quota_id      uuid PRIMARY KEY REFERENCES quotas,
    member_name   text NOT NULL,
    member_tax_id text NOT NULL,
    clauses       jsonb NOT NULL
);
CREATE TRIGGER quota_contracts_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON quota_contracts
    FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();

CREATE TABLE instalment_payments (
    quota_id       uuid NOT NULL REFERENCES quotas,
    number         integer NOT NULL,
    amount_cents   bigint NOT NULL,
    fine_cents     bigint NOT NULL,
    interest_cents bigint NOT NULL,
    transaction_id uuid NOT NULL REFERENCES transactions,
    PRIMARY KEY (quota_id, number)
);

CREATE TABLE draws (
    id              uuid PRIMARY KEY,
    group_id        uuid NOT NULL REFERENCES consortium_groups,
    draw_at         timestamptz NOT NULL,
    seed            text NOT NULL,
    is_held         boolean NOT NULL,
    lottery_order   jsonb,
    awards          jsonb,
    winning_bid_pct numeric NOT NULL, -- Zero when no bid won.
    created_at      timestamptz NOT NULL,
    UNIQUE (group_id, draw_at)
);

CREATE TABLE bids (
    id          uuid PRIMARY KEY,
    quota_id    uuid NOT NULL REFERENCES quotas,
    pct         numeric NOT NULL CHECK (pct > 0),
    embedded    boolean NOT NULL,
    draw_at     timestamptz NOT NULL,
    status      text NOT NULL CHECK (status IN ('placed', 'won', 'lost', 'withdrawn')),
    loss_reason text NOT NULL,
    created_at  timestamptz NOT NULL
);
CREATE UNIQUE INDEX bids_one_per_draw ON bids (quota_id, draw_at) WHERE status <> 'withdrawn';

CREATE TABLE disbursements (
    id             uuid PRIMARY KEY,
    quota_id       uuid NOT NULL REFERENCES quotas,
    seller_kind    text NOT NULL CHECK (seller_kind IN ('partner', 'dealer', 'other')),
    seller         jsonb NOT NULL,
    invoice_number text NOT NULL,
    invoice_cents  bigint NOT NULL CHECK (invoice_cents > 0),
    status         text NOT NULL CHECK (status IN ('requested', 'approved', 'paid', 'refused')),
    refusal_reason jsonb,
    created_at     timestamptz NOT NULL,
    updated_at     timestamptz NOT NULL
);
CREATE INDEX disbursements_by_quota ON disbursements (quota_id);
CREATE INDEX disbursements_by_status ON disbursements (status, created_at, id);

CREATE TABLE group_advances (
    id           uuid PRIMARY KEY,
    group_id     uuid NOT NULL REFERENCES consortium_groups,
    source       text NOT NULL CHECK (source IN ('bank', 'reserve')),
    amount_cents bigint NOT NULL CHECK (amount_cents > 0),
    reason       text NOT NULL,
    status       text NOT NULL CHECK (status IN ('requested', 'approved', 'rejected')),
    requester_id uuid NOT NULL REFERENCES staff_members,
    reviewer_id  uuid REFERENCES staff_members,
    created_at   timestamptz NOT NULL,
    CHECK (status <> 'approved' OR reviewer_id <> requester_id)
);
CREATE INDEX group_advances_list ON group_advances (created_at, id);
