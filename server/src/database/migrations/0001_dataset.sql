-- Describes the imported map data: no row before the first import, then exactly one.
CREATE TABLE dataset (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  is_sample boolean NOT NULL,
  imported_at timestamptz NOT NULL DEFAULT now()
);
