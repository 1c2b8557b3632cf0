-- The columns address and building_name hold {"ko": ..., "en": ...}.
CREATE TABLE place (
  id text COLLATE "C" PRIMARY KEY,
  category text NOT NULL,
  name text NOT NULL,
  name_en text NOT NULL,
  lat float8 NOT NULL,
  lon float8 NOT NULL,
  address jsonb,
  building_name jsonb,
  floor smallint,
  is_underground boolean NOT NULL,
  opening_hours text,
  is_in_road_median boolean NOT NULL,
  -- Always read with the place. The places of one building repeat its doors.
  entrances jsonb NOT NULL,
  -- What distances are measured to: the entrances of a station, else the place's own point.
  geom geometry(MultiPoint, 4326) NOT NULL,
  is_facility boolean NOT NULL,
  is_landmark boolean NOT NULL
);
CREATE INDEX place_facility_index ON place USING gist (geom) WHERE is_facility;
CREATE INDEX place_landmark_index ON place USING gist (geom) WHERE is_landmark;

-- One narrow row per place. The lexemes are built by the importer, not by a text
-- search parser, so matching does not depend on the database's locale.
CREATE TABLE place_search (
  place_id text NOT NULL,
  lat float8 NOT NULL,
  lon float8 NOT NULL,
  prominence real NOT NULL,
  -- Space-separated search keys.
  names text NOT NULL,
  keywords text NOT NULL,
  -- Its Korean and English search keys, or ''.
  address text NOT NULL,
  lexemes tsvector NOT NULL
);
CREATE INDEX place_search_index ON place_search USING gin (lexemes);

CREATE TABLE entrance (
  id text COLLATE "C" PRIMARY KEY,
  geom geometry(Point, 4326) NOT NULL
);

CREATE TABLE street (
  name text NOT NULL,
  name_en text NOT NULL,
  geom geometry(LineString, 4326) NOT NULL
);
CREATE INDEX street_index ON street USING gist (geom);
