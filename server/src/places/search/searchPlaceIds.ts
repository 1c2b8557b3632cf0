import type {Pool} from 'pg';

import {API_LIMITS, type Coordinates} from '@gilnoon/domain';

import {
  collectLiteralMatches,
  collectTypoMatches,
  isCompleteMatch,
} from './collectMatches';
import {isLongEnoughForTypo} from './matchCandidate';
import {type ParsedQuery, parseQuery} from './parseQuery';
import {type MatchedCandidate, rankMatches} from './rankMatches';
import {searchNearLandmark} from './searchNearLandmark';

/** Seoul City Hall. Without a position it only orders places that are otherwise equal. */
const DEFAULT_ORIGIN: Coordinates = {lat: 37.5665, lon: 126.978};
const DEFAULT_ORIGIN_DISTANCE_WEIGHT = 0.1;

/** Returns the ids of the best matches of `text`, best first. */
export async function searchPlaceIds(
  pool: Pool,
  text: string,
  position: Coordinates | null,
): Promise<string[]> {
  const query = parseQuery(text);
  if (!query) {
    return [];
  }
  const origin = position ?? DEFAULT_ORIGIN;
  const distanceWeight = position ? 1 : DEFAULT_ORIGIN_DISTANCE_WEIGHT;
  let ranked = await searchWholeQuery(pool, query, origin, distanceWeight);

  // Words that the data lacks, as in "서울 강남역" or "교보문고 광화문점", must not hide the name beside them.
  for (const shorterQuery of getShorterQueries(query)) {
    if (ranked.length === 0) {
      const matches = await collectLiteralMatches(pool, shorterQuery, origin);
      ranked = rankMatches(shorterQuery, matches, distanceWeight).filter(
        isCompleteMatch,
      );
    }
  }
  return [...new Set(ranked.map(({placeId}) => placeId))].slice(
    0,
    API_LIMITS.maxSearchResults,
  );
}

async function searchWholeQuery(
  pool: Pool,
  query: ParsedQuery,
  origin: Coordinates,
  distanceWeight: number,
): Promise<MatchedCandidate[]> {
  const matches = await collectLiteralMatches(pool, query, origin);
  if (matches.some(isCompleteMatch)) {
    return rankMatches(query, matches, distanceWeight);
  }
  const landmarkMatches = await searchNearLandmark(pool, query, origin);
  const isSpelledCorrectly =
    landmarkMatches.length > 0 ||
    matches.some(({match}) => match.kind === 'prefix');
  const typoMatches =
    !isSpelledCorrectly && isLongEnoughForTypo(query.key)
      ? await collectTypoMatches(pool, query, origin)
      : [];
  return [
    ...landmarkMatches,
    ...rankMatches(query, [...matches, ...typoMatches], distanceWeight),
  ];
}

/** Returns `query` without its first word and without its last, the longer remainder first. An address is never shortened. */
function getShorterQueries({words, addressKey}: ParsedQuery): ParsedQuery[] {
  return (addressKey ? [] : [words.slice(1), words.slice(0, -1)])
    .flatMap(remainingWords => parseQuery(remainingWords.join(' ')) ?? [])
    .filter(({key}) => key.length > 1)
    .sort((first, second) => second.key.length - first.key.length);
}
