/**
 * A scope confines a lookup to a window of 2 x 2 grid cells. The windows overlap and a
 * place is indexed under the four that contain it, so that a lookup needs one lexeme:
 * GIN intersects that far faster than a union of neighboring cells.
 */
import type {Coordinates} from '@gilnoon/domain';

export interface Scope {
  /** Null for the whole table. */
  lexeme: string | null;
  /** Every place within this distance is in the scope. */
  radiusM: number;
}

/** Windows of about 1.5 km, 6 km and 50 km. */
export const CELL_SIZES_DEG = [0.008, 0.032, 0.25];
const CITY_LEVEL = CELL_SIZES_DEG.length - 1;
/** The length of a degree of longitude at the northern border of South Korea. */
const MIN_DEGREE_LENGTH_M = 86_000;

/** A place with at least this prominence is found by a partial name from across the city. */
export const PROMINENT_THRESHOLD = 2;
export const PROMINENT_LEXEME = '*';

/** Returns the lexemes of every scope that contains a place. */
export function getScopeLexemes(
  {lat, lon}: Coordinates,
  prominence: number,
): string[] {
  const lexemesByLevel = CELL_SIZES_DEG.map((sizeDeg, level) => {
    const row = Math.floor(lat / sizeDeg);
    const column = Math.floor(lon / sizeDeg);
    return [row, row + 1].flatMap(centerRow =>
      [column, column + 1].map(centerColumn =>
        formatWindow(level, centerRow, centerColumn),
      ),
    );
  });
  const prominentLexemes = [
    PROMINENT_LEXEME,
    ...lexemesByLevel[CITY_LEVEL].map(lexeme => PROMINENT_LEXEME + lexeme),
  ];
  return [
    ...lexemesByLevel.flat(),
    ...(prominence >= PROMINENT_THRESHOLD ? prominentLexemes : []),
  ];
}

/** Returns the most central window of each size around `origin`, then the whole table. */
export function getScopes({lat, lon}: Coordinates): Scope[] {
  const windows = CELL_SIZES_DEG.map((sizeDeg, level) => ({
    lexeme: formatWindow(
      level,
      Math.round(lat / sizeDeg),
      Math.round(lon / sizeDeg),
    ),
    radiusM: (sizeDeg / 2) * MIN_DEGREE_LENGTH_M,
  }));
  return [...windows, {lexeme: null, radiusM: Infinity}];
}

/** Selects the prominent places of the city around `origin`. */
export function getCityProminentLexeme(origin: Coordinates): string {
  return PROMINENT_LEXEME + getScopes(origin)[CITY_LEVEL].lexeme;
}

/** A window is identified by the grid corner at its center. */
function formatWindow(
  level: number,
  centerRow: number,
  centerColumn: number,
): string {
  return `@${level}${centerRow.toString(36)}/${centerColumn.toString(36)}`;
}
