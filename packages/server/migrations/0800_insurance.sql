-- +goose Up
CREATE TABLE insurance_proposals (
    id                  uuid PRIMARY KEY,
    customer_id         uuid NOT NULL REFERENCES customers,
    type                text NOT NULL CHECK (type IN ('crop', 'livestock', 'transport', 'machinery', 'life')),
    fields              jsonb NOT NULL,
    status              text NOT NULL CHECK (status IN ('draft', 'submitted', 'quoted', 'accepted', 'issued', 'declined')),
    renewed_proposal_id uuid REFERENCES insurance_proposals,
    transaction_id      uuid REFERENCES transactions,
    policy_number       text NOT NULL,
    decline_reason      text NOT NULL,
    created_at          timestamptz NOT NULL,
    updated_at          timestamptz NOT NULL,
    submitted_at        timestamptz,
    accepted_at         timestamptz,
    issued_at           timestamptz,
    declined_at         timestamptz,
    CHECK (status NOT IN ('accepted', 'issued') OR transaction_id IS NOT NULL),
    CHECK ((status = 'issued') = (policy_number <> ''))
);
CREATE INDEX insurance_proposals_customer ON insurance_proposals (customer_id, created_at, id);
CREATE INDEX insurance_proposals_status ON insurance_proposals (status, created_at, id);
CREATE INDEX insurance_proposals_renewal ON insurance_proposals (renewed_proposal_id) WHERE renewed_proposal_id IS NOT NULL;
CREATE UNIQUE INDEX insurance_proposals_policy_number ON insurance_proposals (policy_number) WHERE policy_number <> '';

CREATE TABLE insurance_quotes (
    id               uuid PRIMARY KEY,
    proposal_id      uuid NOT NULL UNIQUE REFERENCES insurance_proposals,
    insurer          text NOT NULL,
    coverage_cents   bigint NOT NULL CHECK (coverage_cents > 0),
    deductible_cents bigint NOT NULL CHECK (deductible_cents >= 0),
    premium_cents    bigint NOT NULL CHECK (premium_cents > 0),
    start_date       date NOT NULL,
    end_date         date NOT NULL,
    covered_risks    jsonb NOT NULL,
    valid_until      date NOT NULL,
    created_at       timestamptz NOT NULL,
    CHECK (start_date <= end_date AND valid_until <= end_date)
);

CREATE SEQUENCE insurance_claim_numbers;

CREATE TABLE insurance_claims (
    id                uuid PRIMARY KEY,
    proposal_id       uuid NOT NULL REFERENCES insurance_proposals,
    protocol_number   text NOT NULL UNIQUE,
    event             text NOT NULL,
    event_date        date NOT NULL,
    description       text NOT NULL,
    insurer_reference text NOT NULL,
    created_at        timestamptz NOT NULL,
    forwarded_at      timestamptz
);
CREATE INDEX insurance_claims_proposal ON insurance_claims (proposal_id);
CREATE INDEX insurance_claims_list ON insurance_claims (created_at, id);
CREATE INDEX insurance_claims_queue ON insurance_claims (created_at) WHERE forwarded_at IS NULL;
