-- +goose Up
-- Stored, because folding each row's text would be most of the cost of a search.
ALTER TABLE transactions ADD COLUMN search_text text
    GENERATED ALWAYS AS (fold_text(counterparty_name || ' ' || description)) STORED;
