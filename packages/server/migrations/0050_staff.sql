-- +goose Up
CREATE TABLE staff_members (
    id             uuid PRIMARY KEY,
    name           text NOT NULL,
    email          text NOT NULL,
    role           text NOT NULL CHECK (role IN ('advisor', 'operator', 'administrator')),
    created_at     timestamptz NOT NULL,
    deactivated_at timestamptz
);
CREATE UNIQUE INDEX staff_members_active_email ON staff_members (email) WHERE deactivated_at IS NULL;

-- Invitations and sessions. Only the SHA-256 of a token is stored.
CREATE TABLE staff_tokens (
    digest     bytea PRIMARY KEY,
    member_id  uuid NOT NULL REFERENCES staff_members,
    kind       text NOT NULL CHECK (kind IN ('invitation', 'session')),
    expires_at timestamptz NOT NULL
);

CREATE TABLE staff_passkeys (
    member_id     uuid PRIMARY KEY REFERENCES staff_members,
    credential_id bytea NOT NULL UNIQUE,
    user_handle   bytea NOT NULL,
    public_key    bytea NOT NULL,
    flags         smallint NOT NULL,
    sign_count    bigint NOT NULL
);

CREATE TABLE audit_events (
    id         uuid PRIMARY KEY,
    member_id  uuid NOT NULL REFERENCES staff_members,
    action     text NOT NULL,
    path       text NOT NULL,
    fields     jsonb,
    created_at timestamptz NOT NULL
);
CREATE INDEX audit_events_list ON audit_events (created_at, id);
CREATE INDEX audit_events_by_member ON audit_events (member_id, created_at, id);
CREATE TRIGGER audit_events_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_events
    FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();
