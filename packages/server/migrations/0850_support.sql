-- +goose Up
CREATE TABLE support_conversations (
    customer_id          uuid PRIMARY KEY REFERENCES customers,
    status               text NOT NULL CHECK (status IN ('bot', 'waiting', 'with_agent')),
    agent_id             uuid REFERENCES staff_members,
    last_sequence_number integer NOT NULL,
    unmatched_count      integer NOT NULL,
    handoff_reason       text NOT NULL,
    waiting_since        timestamptz,
    closed_at            timestamptz,
    CHECK ((status = 'with_agent') = (agent_id IS NOT NULL))
);
CREATE INDEX support_conversations_inbox ON support_conversations (waiting_since, customer_id) WHERE status <> 'bot';
CREATE INDEX support_conversations_closed ON support_conversations (closed_at, customer_id) WHERE closed_at IS NOT NULL;

CREATE TABLE support_messages (
    id              uuid PRIMARY KEY,
    customer_id     uuid NOT NULL REFERENCES support_conversations,
    sequence_number integer NOT NULL,
    author          text NOT NULL CHECK (author IN ('customer', 'bot', 'agent')),
    agent_id        uuid REFERENCES staff_members,
    text            text NOT NULL,
    template        jsonb,
    is_event        boolean NOT NULL,
    link            text NOT NULL,
    idempotency_key uuid,
    sent_at         timestamptz NOT NULL,
    UNIQUE (customer_id, sequence_number),
    CHECK ((author = 'bot') = (template IS NOT NULL)),
    CHECK ((author = 'agent') = (agent_id IS NOT NULL))
);
