-- The pedestrian graph. `npm run import` replaces every row; the server reads them all at start-up.
-- In these tables NULL means unknown, never "no".

CREATE TABLE graph_crossing (
  id integer PRIMARY KEY,
  kind text NOT NULL CHECK (kind IN ('marked', 'unmarked', 'side_street')),
  road_name text,
  road_name_en text,
  length_m real NOT NULL,
  has_signal boolean,
  has_audible_signal boolean,
  has_tactile_paving boolean,
  geom geometry(Point, 4326) NOT NULL
);

-- A crossing of a major road is exactly one edge, from curb to curb.
CREATE TABLE graph_edge (
  id integer PRIMARY KEY,
  source_node integer NOT NULL,
  target_node integer NOT NULL,
  kind text NOT NULL,
  level text NOT NULL CHECK (level IN ('ground', 'separated', 'underground')),
  name text,
  name_en text,
  -- road_side and incline hold for travel from source_node to target_node.
  road_side text CHECK (road_side IN ('left', 'right')),
  incline text CHECK (incline IN ('up', 'down')),
  step_count integer,
  has_handrail boolean,
  -- Edges of one OSM way share this id, so that a flight split by a junction counts once.
  way_id bigint,
  crossing_id integer,
  geom geometry(LineString, 4326) NOT NULL
);

-- Only nodes with an attribute have a row.
CREATE TABLE graph_node (
  id integer PRIMARY KEY,
  -- The crossing of the minor street whose center line passes through the node.
  crossing_id integer,
  is_elevator boolean NOT NULL,
  is_on_island boolean NOT NULL
);

-- Lines that the link from a requested position to the graph must not cross.
CREATE TABLE graph_obstacle (
  kind text NOT NULL CHECK (kind IN ('road', 'railway', 'water', 'barrier')),
  geom geometry(LineString, 4326) NOT NULL
);

-- The lanes and medians of the major roads, cut into small polygons.
CREATE TABLE graph_roadway (
  geom geometry(Polygon, 4326) NOT NULL
);
