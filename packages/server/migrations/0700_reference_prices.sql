-- +goose Up
CREATE TYPE market_symbol AS ENUM ('USD', 'EUR', 'cattle', 'soy', 'corn', 'coffee');

-- BRL per unit: of a currency at the PTAX selling rate, or of a commodity.
CREATE TABLE reference_prices (
    symbol market_symbol NOT NULL,
    date   date NOT NULL,
    price  numeric NOT NULL CHECK (price > 0),
    source text NOT NULL CHECK (source IN ('feed', 'operator')),
    PRIMARY KEY (symbol, date)
);
