-- +goose Up
CREATE TABLE job_runs (
    name         text PRIMARY KEY,
    succeeded_at timestamptz NOT NULL
);
