/** Of the axes of one crosswalk, the lowest rank is kept. */
export const RANKS = {
  osmCrossingWay: 1,
  cityAxis: 2,
  osmFootway: 3,
  guessed: 4,
};

/** An axis that ends nearer than this to a center line ends in the lanes. */
export const MIN_CURB_DISTANCE_M = 1.5;
/** A sharper bend in a mapped crossing is a traffic island between two crosswalks. */
const ISLAND_BEND_DEG = 35;
/** A crossing way that runs farther than this beyond the expected sidewalk includes part of that sidewalk. */
const MAX_OVERSHOOT_M = 8;
/** A crossing way that meets no road is over a lane that OSM lacks, unless it is shorter than this. */
const MIN_UNMAPPED_ROAD_WIDTH_M = 5;
/** Moves the end of a city axis off a slip road that OSM draws through its island. */
const RETRACTION_M = 4;
const MAX_GUESSED_LENGTH_M = 60;
/** A guessed axis stops this far inside the outline, so that it cannot run on along the sidewalk of an adjoining road. */
const GUESSED_END_INSET_M = 1;

/** The diagonals of a scramble crossing meet in the middle of the intersection, which is no island. */
const JOIN_DIAGONALS = `
  WITH axis_end AS (
    SELECT id, rank, axis.geom, point, ST_Azimuth(point, pg_temp.get_midpoint(axis.geom)) AS bearing
    FROM walk_axis AS axis, pg_temp.dump_points(ST_Boundary(axis.geom)) AS point
  ), straight_pair AS (
    SELECT half.rank, ARRAY[half.id, other.id] AS ids, ST_LineMerge(ST_Collect(half.geom, other.geom)) AS geom,
      count(*) OVER (PARTITION BY half.point) AS pair_count
    FROM axis_end AS half JOIN axis_end AS other ON other.point = half.point AND other.id > half.id
    WHERE cos(half.bearing - other.bearing) < -cosd(${ISLAND_BEND_DEG})
  ), removed AS (
    DELETE FROM walk_axis WHERE id IN (SELECT unnest(ids) FROM straight_pair WHERE pair_count > 1)
  )
  INSERT INTO walk_axis (rank, geom) SELECT rank, pg_temp.dump_lines(geom) FROM straight_pair WHERE pair_count > 1;`;

/** OSM splits a crossing at arbitrary nodes, so its parts are merged, then split at islands and junctions. */
const ADD_OSM_AXES = `
  CREATE TEMP TABLE walk_axis (id serial, rank integer, is_over_unmapped_road boolean DEFAULT false, geom geometry);

  INSERT INTO walk_axis (rank, geom)
  SELECT CASE WHEN is_crossing_way THEN ${RANKS.osmCrossingWay} ELSE ${RANKS.osmFootway} END,
    pg_temp.split_line(line, (
      SELECT ST_Collect(vertex.geom) FROM ST_DumpPoints(line) AS vertex
      WHERE NOT EXISTS (
          SELECT FROM walk_road_segment AS road WHERE ST_DWithin(road.geom, vertex.geom, ${MIN_CURB_DISTANCE_M}))
        AND (
          cos(ST_Angle(ST_PointN(line, greatest(vertex.path[1] - 1, 1)), vertex.geom, ST_PointN(line, vertex.path[1] + 1)))
            > -cosd(${ISLAND_BEND_DEG})
          OR EXISTS (SELECT FROM walk_line WHERE NOT is_street AND ST_DWithin(walk_line.geom, vertex.geom, 0.001)))))
  FROM (SELECT is_crossing_way, ST_LineMerge(ST_Collect(geom ORDER BY geom)) AS lines FROM walk_road_traversal GROUP BY 1) AS merged,
    pg_temp.dump_lines(lines) AS line;

  ${JOIN_DIAGONALS}

  UPDATE walk_axis AS axis SET is_over_unmapped_road = true
  WHERE rank = ${RANKS.osmCrossingWay} AND ST_Length(geom) >= ${MIN_UNMAPPED_ROAD_WIDTH_M}
    AND NOT EXISTS (SELECT FROM walk_center_line AS road WHERE ST_DWithin(road.geom, axis.geom, 0.001));`;

/** The parts of a surveyed axis beyond a mapped sidewalk, or far beyond the expected one, are not part of the crossing. */
const TRIM_SURVEYED_AXES = `
  WITH reach AS (
    SELECT axis.id, ST_Intersection(axis.geom, ST_Union(ST_Buffer(road.geom, offset_m + ${MAX_OVERSHOOT_M}))) AS geom
    FROM walk_axis AS axis JOIN walk_road_segment AS road ON ST_DWithin(road.geom, axis.geom, 0.001)
    GROUP BY axis.id, axis.geom
  ), removed AS (
    DELETE FROM walk_axis AS axis USING reach WHERE reach.id = axis.id AND NOT ST_IsClosed(axis.geom)
    RETURNING rank, axis.geom, reach.geom AS reach
  )
  INSERT INTO walk_axis (rank, geom)
  SELECT rank, pg_temp.split_line(removed.geom, ST_Collect(
    (SELECT pg_temp.get_ends(ST_MakeLine(point ORDER BY ST_LineLocatePoint(removed.geom, point)))
      FROM pg_temp.dump_points(reach) AS point),
    (SELECT ST_Collect(point)
      FROM walk_line AS sidewalk, pg_temp.dump_points(ST_Intersection(sidewalk.geom, removed.geom)) AS point
      WHERE sidewalk.kind = 'sidewalk' AND sidewalk.level = 'ground' AND ST_Crosses(sidewalk.geom, removed.geom)
        AND ST_DWithin(ST_Boundary(removed.geom), point, ${MAX_OVERSHOOT_M}) AND NOT EXISTS (
          SELECT FROM walk_road_segment AS road
          WHERE ST_DWithin(road.geom, point, ${2 * MAX_OVERSHOOT_M}) AND ST_Distance(road.geom, point) < min_half_width_m))))
  FROM removed ORDER BY rank, removed.geom;

  WITH beside_road AS (
    DELETE FROM walk_axis AS axis
    WHERE NOT is_over_unmapped_road
      AND NOT EXISTS (SELECT FROM walk_road AS road WHERE structure <> 'tunnel' AND ST_DWithin(road.geom, axis.geom, 0.001))
    RETURNING rank, geom
  )
  INSERT INTO walk_line (kind, geom) SELECT 'footway', geom FROM beside_road WHERE rank <> ${RANKS.cityAxis};`;

/**
 * The city's survey and OSM disagree by a few meters. An end that falls on a center line is extended
 * over that road when the axis runs across it, and retracted when it only grazes it.
 */
const ADD_CITY_AXES = `
  INSERT INTO walk_axis (rank, geom)
  SELECT ${RANKS.cityAxis}, ST_MakeLine(
    CASE WHEN road.bearing IS NULL THEN vertex.geom ELSE pg_temp.offset_point(vertex.geom, outward_bearing, CASE
      WHEN pg_temp.is_parallel(road.bearing + pi() / 2, outward_bearing, 30) THEN road.offset_m ELSE ${-RETRACTION_M} END)
    END ORDER BY vertex.path)
  FROM walk_crosswalk AS crosswalk
  CROSS JOIN ST_DumpPoints(crosswalk.geom) AS vertex
  CROSS JOIN ST_Azimuth(pg_temp.get_midpoint(crosswalk.geom), vertex.geom) AS outward_bearing
  LEFT JOIN LATERAL (
    SELECT bearing, offset_m FROM walk_road_segment
    WHERE vertex.path[1] IN (1, ST_NPoints(crosswalk.geom)) AND ST_DWithin(geom, vertex.geom, ${MIN_CURB_DISTANCE_M})
    ORDER BY ST_Distance(geom, vertex.geom) LIMIT 1
  ) AS road ON true
  WHERE source = 'city' AND ST_Length(crosswalk.geom) > ${RETRACTION_M}
  GROUP BY crosswalk.id ORDER BY crosswalk.id;`;

/** A crosswalk known only as a point runs perpendicular to its road, from outline to outline. */
const ADD_GUESSED_AXES = `
  INSERT INTO walk_axis (rank, geom)
  SELECT ${RANKS.guessed}, axis
  FROM walk_crosswalk_record AS record
  CROSS JOIN ST_MakeLine(
    pg_temp.offset_point(record.geom, road_bearing - pi() / 2, ${MAX_GUESSED_LENGTH_M}),
    pg_temp.offset_point(record.geom, road_bearing + pi() / 2, ${MAX_GUESSED_LENGTH_M})) AS ray
  CROSS JOIN pg_temp.dump_lines((
    SELECT ST_Intersection(ray, ST_Buffer(ST_Union(tile.geom), ${-GUESSED_END_INSET_M}, 'quad_segs=2'))
    FROM walk_roadway_tile AS tile WHERE ST_DWithin(tile.geom, ray, ${2 * GUESSED_END_INSET_M})
  )) AS axis
  WHERE is_major AND ST_DWithin(axis, record.geom, 0.01) AND ST_Length(axis) < ${MAX_GUESSED_LENGTH_M}
  ORDER BY record.is_marked DESC, record.geom;`;

/** Creates `walk_axis`: every candidate line for a crossing of a major road, from every source. */
export const BUILD_CROSSING_AXES = [
  ADD_OSM_AXES,
  ADD_CITY_AXES,
  TRIM_SURVEYED_AXES,
  ADD_GUESSED_AXES,
].join('');
