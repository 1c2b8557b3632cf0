import {toInitials, toJamo} from '../../text/searchKey';
import type {Candidate} from './findCandidates';
import type {Match, MatchKind} from './matchCandidate';
import type {ParsedQuery} from './parseQuery';
import {PROMINENT_THRESHOLD} from './scopes';

export interface MatchedCandidate extends Candidate {
  match: Match;
}

type PartialMatchKind = Exclude<MatchKind, 'exact' | 'keyword'>;

export const STATION_SUFFIXES = ['역', 'station'];

// Scores are in the unit of the distance penalty: 1 at 170 m, 2.4 at 1 km, 4.6 at 10 km, 8 at 300 km.
const DISTANCE_SCALE_M = 100;
const MAX_EXACT_SCORE = 10;
/** For an exact name that is also a common word. */
const MIN_EXACT_SCORE = 2;
const MATCH_SCORES: Record<PartialMatchKind, number> = {
  address: MAX_EXACT_SCORE,
  prefix: 0,
  infix: -0.5,
  words: -1,
  letter_typo: 0,
  syllable_typo: -2,
  prefix_typo: -4,
};
/** Multiplies the share of the name that a partial match covers. */
const COVERAGE_SCORE = 1.5;
/** The share of a positive prominence that a partial match earns. */
const PARTIAL_NAME_PROMINENCE_WEIGHT = 0.7;
/** For a part of an alias, and for words that are apart in the name. */
const LOOSE_MATCH_PROMINENCE_WEIGHT = 0.4;
const SECOND_NAME_PENALTY = 0.5;
/** This many names that end with the query make it a common word, such as 순대국밥. */
const MIN_COMMON_WORD_COUNT = 3;
const MIN_CHAIN_BRANCH_COUNT = 2;
const BRANCH_SUFFIX = /^[가-힣].+점$/;

/** Sorts by match strength plus prominence minus a distance penalty, best first. `distanceWeight` scales the penalty. */
export function rankMatches(
  query: ParsedQuery,
  candidates: MatchedCandidate[],
  distanceWeight: number,
): MatchedCandidate[] {
  const ordinaryMatches = candidates
    .filter(({prominence}) => prominence === 0)
    .map(({match}) => match);
  const isChain =
    ordinaryMatches.filter(({kind}) => kind === 'exact').length >=
    MIN_CHAIN_BRANCH_COUNT;
  const namesEndingWithQuery = ordinaryMatches
    .filter(({kind, key}) => kind === 'infix' && key.endsWith(query.key))
    .map(({key}) => key);
  const isCommonWord =
    new Set(namesEndingWithQuery).size >= MIN_COMMON_WORD_COUNT;
  const isKeyword = candidates.some(({match}) => match.kind === 'keyword');

  function getTextScore(candidate: MatchedCandidate): number {
    const {match, prominence} = candidate;
    if (match.kind === 'keyword') {
      // The nearest of its kind comes first, however small.
      return MAX_EXACT_SCORE;
    }
    if (
      match.kind === 'exact' ||
      (isChain && isBranchName(match.key, query.key))
    ) {
      const isDistinctive =
        !isKeyword && (!isCommonWord || prominence >= PROMINENT_THRESHOLD);
      const exactScore = isDistinctive
        ? getExactScore(query.key)
        : MIN_EXACT_SCORE;
      // 신사역 is the name of one station and the second name of another.
      const isSecondName =
        prominence >= PROMINENT_THRESHOLD && !isDisplayNameMatch(candidate);
      return prominence + exactScore - (isSecondName ? SECOND_NAME_PENALTY : 0);
    }
    return getPartialScore(query, candidate, match.kind);
  }

  return candidates
    .map(candidate => ({
      candidate,
      score:
        getTextScore(candidate) -
        distanceWeight * Math.log1p(candidate.distanceM / DISTANCE_SCALE_M),
    }))
    .sort(
      (first, second) =>
        second.score - first.score ||
        (first.candidate.placeId < second.candidate.placeId ? -1 : 1),
    )
    .map(({candidate}) => candidate);
}

function getPartialScore(
  query: ParsedQuery,
  candidate: MatchedCandidate,
  kind: PartialMatchKind,
): number {
  const {match, prominence} = candidate;
  const coverage = Math.min(1, query.key.length / match.key.length);

  const prominenceWeight =
    kind !== 'words' && isDisplayNameMatch(candidate)
      ? PARTIAL_NAME_PROMINENCE_WEIGHT
      : LOOSE_MATCH_PROMINENCE_WEIGHT;
  const score =
    Math.min(prominence, prominence * prominenceWeight) +
    MATCH_SCORES[kind] +
    COVERAGE_SCORE * coverage;

  // 강남 means the station, but 강남구청 means the office, whose exact name adds its prominence.
  const isStationStem =
    prominence >= PROMINENT_THRESHOLD &&
    STATION_SUFFIXES.some(suffix => match.key === query.key + suffix);
  return isStationStem
    ? Math.max(score + MIN_EXACT_SCORE, getExactScore(query.key))
    : score;
}

function isDisplayNameMatch({names, match}: MatchedCandidate): boolean {
  return names
    .slice(0, 2)
    .some(name => [name, toInitials(name)].includes(match.key));
}

/** The longer the query, the less likely that it equals a name on the way to a longer one. */
function getExactScore(key: string): number {
  const keystrokeCount = toJamo(key).length;
  return Math.min(
    MAX_EXACT_SCORE,
    Math.max(MIN_EXACT_SCORE, keystrokeCount * 1.5 - 6),
  );
}

function isBranchName(nameKey: string, chainKey: string): boolean {
  return (
    nameKey.startsWith(chainKey) &&
    BRANCH_SUFFIX.test(nameKey.slice(chainKey.length))
  );
}
