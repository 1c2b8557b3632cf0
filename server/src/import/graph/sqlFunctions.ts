/** Korea 2000 / Central Belt 2010. Every `walk_*` table uses it, so distances are in meters. */
export const METRIC_SRID = 5186;

/** Line ends closer than this are one node. */
export const NODE_TOLERANCE_M = 0.05;

/** Helpers of the graph stages. They live in `pg_temp`, which calls must name. */
export const CREATE_FUNCTIONS = `
  CREATE FUNCTION pg_temp.get_bearing(line geometry) RETURNS float8 LANGUAGE sql IMMUTABLE
  RETURN ST_Azimuth(ST_StartPoint(line), ST_EndPoint(line));

  CREATE FUNCTION pg_temp.get_midpoint(line geometry) RETURNS geometry LANGUAGE sql IMMUTABLE
  RETURN CASE WHEN ST_Dimension(line) = 1 THEN ST_LineInterpolatePoint(line, 0.5) ELSE line END;

  CREATE FUNCTION pg_temp.get_ends(line geometry) RETURNS geometry LANGUAGE sql IMMUTABLE
  RETURN ST_Collect(ST_StartPoint(line), ST_EndPoint(line));

  -- Bearings are in radians. Opposite bearings are parallel.
  CREATE FUNCTION pg_temp.is_parallel(first_bearing float8, second_bearing float8, tolerance_deg float8)
  RETURNS boolean LANGUAGE sql IMMUTABLE
  RETURN abs(cos(first_bearing - second_bearing)) >= cosd(tolerance_deg);

  CREATE FUNCTION pg_temp.is_on_right(origin geometry, bearing float8, target geometry)
  RETURNS boolean LANGUAGE sql IMMUTABLE
  RETURN (ST_X(target) - ST_X(origin)) * cos(bearing) > (ST_Y(target) - ST_Y(origin)) * sin(bearing);

  CREATE FUNCTION pg_temp.offset_point(origin geometry, bearing float8, distance_m float8)
  RETURNS geometry LANGUAGE sql IMMUTABLE
  RETURN ST_Translate(origin, distance_m * sin(bearing), distance_m * cos(bearing));

  CREATE FUNCTION pg_temp.dump_lines(geom geometry) RETURNS SETOF geometry LANGUAGE sql IMMUTABLE ROWS 2
  AS $$ SELECT (ST_Dump(ST_CollectionExtract(geom, 2))).geom $$;

  CREATE FUNCTION pg_temp.dump_points(geom geometry) RETURNS SETOF geometry LANGUAGE sql IMMUTABLE ROWS 2
  AS $$ SELECT (ST_DumpPoints(geom)).geom $$;

  -- Splits a line at the positions nearest to the points, which can be NULL.
  CREATE FUNCTION pg_temp.split_line(line geometry, points geometry)
  RETURNS SETOF geometry LANGUAGE sql IMMUTABLE ROWS 2
  AS $$
    SELECT ST_LineSubstring(line, start_fraction, end_fraction)
    FROM (
      SELECT fraction, lead(fraction) OVER (ORDER BY fraction)
      FROM (
        SELECT ST_LineLocatePoint(line, geom) FROM ST_DumpPoints(points)
        UNION VALUES (0), (1)
      ) AS cut (fraction)
    ) AS piece (start_fraction, end_fraction)
    WHERE (end_fraction - start_fraction) * ST_Length(line) > 0.001
  $$;`;

/** Returns the statements that add a spatial index on `table.geom` and update the planner's statistics. */
export function indexGeometry(table: string): string {
  return `CREATE INDEX ON ${table} USING gist (geom); ANALYZE ${table};`;
}
