-- +goose Up
CREATE TABLE notifications (
    id          uuid PRIMARY KEY,
    customer_id uuid NOT NULL REFERENCES customers,
    category    text NOT NULL,
    message     jsonb NOT NULL,
    link        text NOT NULL,
    created_at  timestamptz NOT NULL,
    read_at     timestamptz
);
CREATE INDEX notifications_list ON notifications (customer_id, created_at, id);
CREATE INDEX notifications_created_at ON notifications (created_at);

-- A category with no row here is enabled.
CREATE TABLE disabled_notification_categories (
    customer_id uuid NOT NULL REFERENCES customers,
    category    text NOT NULL CHECK (category <> 'security'),
    PRIMARY KEY (customer_id, category)
);
