-- +goose Up
ALTER TABLE customers
    ADD COLUMN document_id   uuid,
    ADD COLUMN challenge_id  uuid UNIQUE,
    ADD COLUMN status_reason text NOT NULL DEFAULT '',
    ADD COLUMN submitted_at  timestamptz NOT NULL DEFAULT now();

-- Punctuation becomes spaces, so that the text parser reads "S.A." and "d'Ávila" as plain words.
CREATE FUNCTION split_name(text) RETURNS tsvector LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN to_tsvector('simple', regexp_replace(fold_text($1), '[^a-z0-9]+', ' ', 'g'));

CREATE INDEX customers_name_words ON customers USING gin (split_name(legal_name));
CREATE INDEX customers_tax_id ON customers (tax_id);
CREATE INDEX customers_phone ON customers (phone);
CREATE INDEX customers_list ON customers (created_at, id);
CREATE INDEX customers_review_queue ON customers (submitted_at) WHERE status = 'pending_review';

CREATE INDEX audit_events_by_path ON audit_events (path);
