import type {Pool} from 'pg';

import {API_LIMITS, type Coordinates} from '@gilnoon/domain';

import {
  buildProminentLookup,
  collectLiteralMatches,
  collectTypoMatches,
  isCompleteMatch,
} from './collectMatches';
import {findCandidates} from './findCandidates';
import {getExactLexeme} from './lexemes';
import {isLongEnoughForTypo} from './matchCandidate';
import {type ParsedQuery, parseQuery} from './parseQuery';
import {type MatchedCandidate, rankMatches} from './rankMatches';
import {matchAny} from './tsqueries';

/** Seoul City Hall. Without a position it only orders places that are otherwise equal. */
const DEFAULT_ORIGIN: Coordinates = {lat: 37.5665, lon: 126.978};
const DEFAULT_ORIGIN_DISTANCE_WEIGHT = 0.1;
const MAX_LANDMARK_DISTANCE_M = 1000;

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

  const matches = await collectLiteralMatches(pool, query, origin);
  const landmarkMatches = matches.some(isCompleteMatch)
    ? []
    : await searchNearLandmark(pool, query, origin);
  const isSpelledCorrectly =
    landmarkMatches.length > 0 ||
    matches.some(
      candidate =>
        isCompleteMatch(candidate) || candidate.match.kind === 'prefix',
    );
  if (!isSpelledCorrectly && isLongEnoughForTypo(query.key)) {
    matches.push(...(await collectTypoMatches(pool, query, origin)));
  }

  const ranked = [
    ...landmarkMatches,
    ...rankMatches(query, matches, distanceWeight),
  ];
  return [...new Set(ranked.map(({placeId}) => placeId))].slice(
    0,
    API_LIMITS.maxSearchResults,
  );
}

/** Answers "강남역 화장실" and "스타벅스 홍대" with the ranked matches around the landmark. */
async function searchNearLandmark(
  pool: Pool,
  query: ParsedQuery,
  origin: Coordinates,
): Promise<MatchedCandidate[]> {
  const splits = splitAtLandmark(query);
  if (splits.length === 0) {
    return [];
  }
  const tsquery = matchAny(
    splits.flatMap(split => split.landmarkKeys.map(getExactLexeme)),
  );
  const landmarks = await findCandidates(
    pool,
    [buildProminentLookup(tsquery)],
    origin,
  );
  // 홍대 is the station rather than the campus. The sort is stable, so equals stay nearest first.
  landmarks.sort((first, second) => second.prominence - first.prominence);

  for (const {landmarkKeys, remainder} of splits) {
    const landmark = landmarks.find(({names}) =>
      landmarkKeys.some(key => names.includes(key)),
    );
    const subject = parseQuery(remainder);
    if (landmark && subject) {
      const matches = await collectLiteralMatches(pool, subject, landmark);
      return rankMatches(
        subject,
        matches.filter(
          candidate =>
            isCompleteMatch(candidate) &&
            candidate.distanceM <= MAX_LANDMARK_DISTANCE_M,
        ),
        1,
      );
    }
  }
  return [];
}

/** Lists the ways to read the start or the end of `query` as a landmark, which can be a station without its suffix. */
function splitAtLandmark({
  words,
  key,
}: ParsedQuery): {landmarkKeys: string[]; remainder: string}[] {
  const parts =
    words.length > 1
      ? words
      : (/^(.{2,}?역)(.{2,})$/.exec(key)?.slice(1) ?? []);
  const landmarkFirst = [3, 2, 1].map(count => [
    parts.slice(0, count),
    parts.slice(count),
  ]);
  const landmarkLast = [2, 1].map(count => [
    parts.slice(-count),
    parts.slice(0, -count),
  ]);
  return [...landmarkFirst, ...landmarkLast]
    .filter(([, subjectWords]) => subjectWords.length > 0)
    .map(([landmarkWords, subjectWords]) => ({
      landmarkKeys: ['', '역', 'station'].map(
        suffix => landmarkWords.join('') + suffix,
      ),
      remainder: subjectWords.join(' '),
    }));
}
