/**
 * Looks a query up in growing neighborhoods and stops as soon as a wider one cannot
 * improve the top results, so the cost follows the local density, not the table's size.
 */
import type {Pool} from 'pg';

import type {Coordinates} from '@gilnoon/domain';

import {findCandidates, type Lookup} from './findCandidates';
import {
  CELL_SIZES_DEG,
  getNeighborhoodLexemes,
  PROMINENT_LEXEME,
} from './lexemes';
import {matchLiterally, matchWithTypo} from './matchCandidate';
import type {ParsedQuery} from './parseQuery';
import type {MatchedCandidate} from './rankMatches';
import {
  buildExactTsquery,
  buildPartialTsquery,
  buildTypoTsquery,
  matchAll,
  matchAny,
} from './tsqueries';

interface Scope {
  /** The operands that confine a tsquery to the scope. */
  operands: string[];
  /** Every place within this distance is in the scope. */
  radiusM: number;
}

/** The length of a degree of longitude at the northern border of South Korea. */
const MIN_DEGREE_LENGTH_M = 86_000;
const MAX_PARTIAL_ROW_COUNT = 120;
const MAX_TYPO_ROW_COUNT = 200;
const MAX_EXACT_ROW_COUNT = 20;
const MAX_PROMINENT_ROW_COUNT = 30;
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
  const scopes = getScopes(origin);
  const matches = new Map<string, MatchedCandidate>();
  let needsExact = true;
  let needsPartial = true;

  for (const [index, scope] of scopes.entries()) {
    const lookups = [
      ...(index === 0
        ? [
            buildProminentLookup(exact, []),
            buildProminentLookup(partial, getCityOperands(scopes)),
          ]
        : []),
      ...(needsExact
        ? [buildLookup(exact, scope.operands, MAX_EXACT_ROW_COUNT)]
        : []),
      ...(needsPartial
        ? [buildLookup(partial, scope.operands, MAX_PARTIAL_ROW_COUNT)]
        : []),
    ];
    const candidates = await findCandidates(pool, lookups, origin);
    for (const candidate of candidates) {
      const match = matchLiterally(query, candidate);
      if (match) {
        matches.set(candidate.placeId, {...candidate, match});
      }
    }

    const matchesInScope = [...matches.values()].filter(
      ({distanceM}) => distanceM <= scope.radiusM,
    );
    needsExact = !matchesInScope.some(isCompleteMatch);
    const isNextScopeNationwide = index === scopes.length - 2;
    needsPartial &&=
      matchesInScope.length < SUFFICIENT_MATCH_COUNT &&
      !(isNextScopeNationwide && matchesInScope.length > 0);
    if (!needsExact && !needsPartial) {
      break;
    }
  }
  return [...matches.values()];
}

export async function collectTypoMatches(
  pool: Pool,
  query: ParsedQuery,
  origin: Coordinates,
): Promise<MatchedCandidate[]> {
  const typo = buildTypoTsquery(query.key);
  const scopes = getScopes(origin);
  const matches = new Map<string, MatchedCandidate>();

  for (const [index, scope] of scopes.entries()) {
    const lookups = [
      ...(index === 0
        ? [buildProminentLookup(typo, getCityOperands(scopes))]
        : []),
      buildLookup(typo, scope.operands, MAX_TYPO_ROW_COUNT),
    ];
    for (const candidate of await findCandidates(pool, lookups, origin)) {
      const match = matchWithTypo(query, candidate);
      if (match) {
        matches.set(candidate.placeId, {...candidate, match});
      }
    }
    const hasMatchInScope = [...matches.values()].some(
      ({distanceM, match}) =>
        distanceM <= scope.radiusM &&
        (match.kind !== 'prefix_typo' || index > 0),
    );
    if (hasMatchInScope) {
      break;
    }
  }
  return [...matches.values()];
}

export function buildProminentLookup(
  tsquery: string,
  operands: string[],
): Lookup {
  return buildLookup(
    tsquery,
    [PROMINENT_LEXEME, ...operands],
    MAX_PROMINENT_ROW_COUNT,
  );
}

function buildLookup(
  tsquery: string,
  operands: string[],
  maxRowCount: number,
): Lookup {
  return {tsquery: matchAll([tsquery, ...operands]), maxRowCount};
}

/** One scope per cell size, then the whole table. */
function getScopes(origin: Coordinates): Scope[] {
  const neighborhoods = CELL_SIZES_DEG.map(cellSizeDeg => ({
    operands: [matchAny(getNeighborhoodLexemes(origin, cellSizeDeg))],
    radiusM: cellSizeDeg * MIN_DEGREE_LENGTH_M,
  }));
  return [...neighborhoods, {operands: [], radiusM: Infinity}];
}

function getCityOperands(scopes: Scope[]): string[] {
  return scopes[CELL_SIZES_DEG.length - 1].operands;
}
