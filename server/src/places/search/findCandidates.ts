import type {Pool} from 'pg';

import {type Coordinates, getDistanceM, toRadians} from '@gilnoon/domain';

import type {SearchDocument} from './lexemes';

export interface Candidate extends SearchDocument {
  placeId: string;
  distanceM: number;
}

export interface Lookup {
  tsquery: string;
  /** The lookup returns this many of its nearest rows. */
  maxRowCount: number;
}

type CandidateRow = [
  placeId: string,
  lat: number,
  lon: number,
  prominence: number,
  names: string,
  keywords: string,
  address: string,
];

// The lateral join also hides each tsquery from the planner, which keeps the plan on the index.
const FIND_CANDIDATES = `
  SELECT candidate.*
  FROM unnest($1::tsquery[], $2::int[]) AS lookup (tsquery, max_row_count)
  CROSS JOIN LATERAL (
    SELECT place_id, lat, lon, prominence, names, keywords, address
    FROM place_search
    WHERE lexemes @@ lookup.tsquery
    ORDER BY (lat - $3) * (lat - $3) + (lon - $4) * (lon - $4) * $5
    LIMIT lookup.max_row_count
  ) AS candidate`;

/** Runs `lookups` in one round trip. A place that several of them select is repeated. */
export async function findCandidates(
  pool: Pool,
  lookups: Lookup[],
  origin: Coordinates,
): Promise<Candidate[]> {
  const {rows} = await pool.query<CandidateRow>({
    name: 'find_candidates',
    text: FIND_CANDIDATES,
    rowMode: 'array',
    values: [
      lookups.map(lookup => lookup.tsquery),
      lookups.map(lookup => lookup.maxRowCount),
      origin.lat,
      origin.lon,
      Math.cos(toRadians(origin.lat)) ** 2,
    ],
  });
  return rows.map(
    ([placeId, lat, lon, prominence, names, keywords, address]) => ({
      placeId,
      lat,
      lon,
      prominence,
      names: names.split(' '),
      keywords: keywords.split(' '),
      addresses: address.split(' '),
      distanceM: getDistanceM(origin, {lat, lon}),
    }),
  );
}
