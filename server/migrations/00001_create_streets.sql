-- +goose Up

-- One row holds every address point of a street, because a lookup always returns all of them.
CREATE TABLE streets (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    type text NOT NULL CHECK (type IN ('road', 'lot')),
    lookup_name text NOT NULL,
    name text NOT NULL,
    province text NOT NULL,
    district text NOT NULL,
    -- The eup or myeon of a ri, whose name can repeat within a district.
    township text,
    min_lat double precision NOT NULL,
    max_lat double precision NOT NULL,
    min_lng double precision NOT NULL,
    max_lng double precision NOT NULL,
    -- The format is defined in internal/geocode/points.go.
    points bytea NOT NULL
);

-- Packed coordinates barely compress, so decompression would only add latency.
ALTER TABLE streets ALTER COLUMN points SET STORAGE EXTERNAL;

CREATE INDEX ON streets (lookup_name, type);

-- +goose Down
DROP TABLE streets;
