import {indexGeometry} from './sqlFunctions';

/** A device stands on a pole beside the end of its crosswalk, which is up to 10 m wide. */
const POLE_RADIUS_M = 9;
/** A device clearly belongs to a crosswalk when the end of every other crosswalk is this much farther from it. */
const AMBIGUITY_MARGIN_M = 2;
/** Two parallel axes this near each other are one crosswalk from two sources. */
const SAME_CROSSWALK_RADIUS_M = 8;

/**
 * Marks a surveyed crosswalk as audible when it has a device at each end and at least one of the
 * two clearly belongs to it. At a corner, the devices of the adjoining crosswalks are as near as its own.
 */
export const ATTACH_AUDIBLE_SIGNALS = `
  CREATE TEMP TABLE walk_curb AS
  SELECT id AS crosswalk_id, crosswalk.geom AS axis, curb.path[1] AS end_index, curb.geom
  FROM walk_crosswalk AS crosswalk, ST_DumpPoints(ST_Boundary(crosswalk.geom)) AS curb
  WHERE ST_Dimension(crosswalk.geom) = 1;
  ${indexGeometry('walk_curb')}

  UPDATE walk_crosswalk SET has_audible_signal = true
  WHERE has_audible_signal IS NULL AND is_marked AND id IN (
    SELECT curb.crosswalk_id
    FROM walk_curb AS curb
    JOIN walk_audible_signal AS device ON ST_DWithin(device.geom, curb.geom, ${POLE_RADIUS_M})
      AND ST_Distance(device.geom, curb.geom) = ST_Distance(device.geom, ST_Boundary(curb.axis))
    GROUP BY curb.crosswalk_id
    HAVING count(DISTINCT curb.end_index) = 2 AND bool_or(NOT EXISTS (
      SELECT FROM walk_curb AS rival
      WHERE ST_DWithin(rival.geom, device.geom, ST_Distance(device.geom, curb.geom) + ${AMBIGUITY_MARGIN_M})
        AND NOT (
          pg_temp.is_parallel(pg_temp.get_bearing(rival.axis), pg_temp.get_bearing(curb.axis), 30)
          AND ST_DWithin(pg_temp.get_midpoint(rival.axis), curb.axis, ${SAME_CROSSWALK_RADIUS_M})))));`;
