import type {Pool} from 'pg';

import type {Coordinates} from '@gilnoon/domain';

import {
  buildProminentLookup,
  collectLiteralMatches,
  isCompleteMatch,
} from './collectMatches';
import {findCandidates, type Lookup} from './findCandidates';
import {getExactLexeme} from './lexemes';
import {type ParsedQuery, parseQuery} from './parseQuery';
import {
  type MatchedCandidate,
  rankMatches,
  STATION_SUFFIXES,
} from './rankMatches';
import {matchAny} from './tsqueries';

const MAX_LANDMARK_DISTANCE_M = 1500;
const EXIT_NAME = /\d번출구$/;
/** Bus stops are often named after the exit. */
const MAX_EXIT_ROW_COUNT = 5;
/** A branch (강남점) or a neighborhood (역삼동) is named like its station. */
const AREA_SUFFIX = /(?<=..)(지?점|동)$/;

/** In "서울 스타벅스", 서울 is the city, not Seoul Station. */
const CITY_NAME =
  /^(서울|부산|대구|인천|광주|대전|울산|수원|seoul|busan|daejeon)$/;

/** Answers "강남역 화장실" and "스타벅스 홍대" with the ranked matches around the landmark. */
export async function searchNearLandmark(
  pool: Pool,
  query: ParsedQuery,
  origin: Coordinates,
): Promise<MatchedCandidate[]> {
  const splits = splitAtLandmark(query);
  if (splits.length === 0) {
    return [];
  }
  const landmarks = await findCandidates(
    pool,
    buildLandmarkLookups(splits.flatMap(split => split.landmarkKeys)),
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

/** A landmark is a prominent place or a subway exit. */
function buildLandmarkLookups(keys: string[]): Lookup[] {
  return [
    buildProminentLookup(matchAny(keys.map(getExactLexeme))),
    ...keys
      .filter(key => EXIT_NAME.test(key))
      .map(key => ({
        tsquery: getExactLexeme(key),
        maxRowCount: MAX_EXIT_ROW_COUNT,
      })),
  ];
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
      landmarkKeys: getLandmarkKeys(landmarkWords.join('')),
      remainder: subjectWords.join(' '),
    }));
}

function getLandmarkKeys(key: string): string[] {
  if (CITY_NAME.test(key)) {
    return [key];
  }
  const stems = new Set([key, key.replace(AREA_SUFFIX, '')]);
  return [...stems].flatMap(stem =>
    ['', ...STATION_SUFFIXES].map(suffix => stem + suffix),
  );
}
