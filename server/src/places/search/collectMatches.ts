/**
 * Looks a query up in growing scopes and stops as soon as a wider one is unlikely to
 * improve the top results, so the cost follows the local density, not the table's size.
 */
import type {Pool} from 'pg';

import type {Coordinates} from '@gilnoon/domain';

import {findCandidates, type Lookup} from './findCandidates';
import {
  canBeContraction,
  matchLiterally,
  matchWithTypo,
} from './matchCandidate';
import type {ParsedQuery} from './parseQuery';
import type {MatchedCandidate} from './rankMatches';
import {getCityProminentLexeme, getScopes, PROMINENT_LEXEME} from './scopes';
import {
  buildContractionTsquery,
  buildExactTsquery,
  buildPartialTsquery,
  buildTypoTsquery,
  matchAll,
} from './tsqueries';

const MAX_PARTIAL_ROW_COUNT = 60;
const MAX_TYPO_ROW_COUNT = 150;
const MAX_EXACT_ROW_COUNT = 20;
const MAX_PROMINENT_ROW_COUNT = 20;
/** About what fits on two screens. */
const SUFFICIENT_MATCH_COUNT = 8;

export function isCompleteMatch({match}: MatchedCandidate): boolean {
  return (
    match.kind === 'exact' ||
    match.kind === 'keyword' ||
    match.kind === 'address'
  );
}

export async function collectLiteralMatches(
  pool: Pool,
  query: ParsedQuery,
  origin: Coordinates,
): Promise<MatchedCandidate[]> {
  const exact = buildExactTsquery(query);
  const partial = buildPartialTsquery(query);
  const matches = new Map<string, MatchedCandidate>();
  let needsPartial = true;

  for (const [level, scope] of getScopes(origin).entries()) {
    const lookups = [buildLookup(exact, scope.lexeme, MAX_EXACT_ROW_COUNT)];
    if (needsPartial) {
      lookups.push(buildLookup(partial, scope.lexeme, MAX_PARTIAL_ROW_COUNT));
    }
    if (level === 0) {
      lookups.push(
        buildProminentLookup(exact),
        buildLookup(
          partial,
          getCityProminentLexeme(origin),
          MAX_PROMINENT_ROW_COUNT,
        ),
      );
    }
    if (level === 0 && canBeContraction(query.key)) {
      lookups.push(
        buildLookup(
          buildContractionTsquery(query.key),
          getCityProminentLexeme(origin),
          MAX_PROMINENT_ROW_COUNT,
        ),
      );
    }
    for (const candidate of await findCandidates(pool, lookups, origin)) {
      const match = matchLiterally(query, candidate);
      if (match) {
        matches.set(candidate.placeId, {...candidate, match});
      }
    }

    const found = [...matches.values()];
    // A prominent place from across the city says nothing about what else is near.
    const localCount = found.filter(
      ({distanceM}) => distanceM <= 4 * scope.radiusM,
    ).length;
    const isSufficient = localCount >= SUFFICIENT_MATCH_COUNT;
    const hasNearestCompleteMatch = found.some(
      candidate =>
        isCompleteMatch(candidate) && candidate.distanceM <= scope.radiusM,
    );
    if (hasNearestCompleteMatch && (isSufficient || level > 0)) {
      break;
    }
    needsPartial &&=
      !isSufficient &&
      !(level > 0 && found.some(isCompleteMatch)) &&
      !(level > 1 && localCount > 0);
  }
  return [...matches.values()];
}

export async function collectTypoMatches(
  pool: Pool,
  query: ParsedQuery,
  origin: Coordinates,
): Promise<MatchedCandidate[]> {
  const typo = buildTypoTsquery(query.key);
  const matches = new Map<string, MatchedCandidate>();

  for (const [level, scope] of getScopes(origin).entries()) {
    const lookups = [buildLookup(typo, scope.lexeme, MAX_TYPO_ROW_COUNT)];
    if (level === 0) {
      lookups.push(
        buildLookup(typo, getCityProminentLexeme(origin), MAX_TYPO_ROW_COUNT),
      );
    }
    for (const candidate of await findCandidates(pool, lookups, origin)) {
      const match = matchWithTypo(query, candidate);
      if (match) {
        matches.set(candidate.placeId, {...candidate, match});
      }
    }
    const hasMatchInScope = [...matches.values()].some(
      ({distanceM, match}) =>
        distanceM <= scope.radiusM &&
        (match.kind !== 'prefix_typo' || level > 0),
    );
    if (hasMatchInScope) {
      break;
    }
  }
  return [...matches.values()];
}

/** Searches the prominent places of the whole table. */
export function buildProminentLookup(tsquery: string): Lookup {
  return buildLookup(tsquery, PROMINENT_LEXEME, MAX_PROMINENT_ROW_COUNT);
}

function buildLookup(
  tsquery: string,
  scopeLexeme: string | null,
  maxRowCount: number,
): Lookup {
  return {
    tsquery: scopeLexeme ? matchAll([tsquery, scopeLexeme]) : tsquery,
    maxRowCount,
  };
}
