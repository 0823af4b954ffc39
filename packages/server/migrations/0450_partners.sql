-- +goose Up
CREATE TABLE partners (
    id          uuid PRIMARY KEY,
    kind        text NOT NULL CHECK (kind IN ('auction_house', 'association')),
    name        text NOT NULL,
    region      text NOT NULL,
    website_url text NOT NULL CHECK (website_url = '' OR website_url LIKE 'https://%'),
    tax_id      text NOT NULL,
    pix_key     text NOT NULL,
    is_active   boolean NOT NULL,
    CHECK (kind <> 'auction_house' OR (tax_id <> '' AND pix_key <> ''))
);
