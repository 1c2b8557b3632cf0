import type {Coordinates, Language, Route} from '@gilnoon/domain';

export type RouteGeometry = Pick<
  Route,
  'polyline' | 'distanceM' | 'durationS' | 'steps'
>;

export interface RouteQuery {
  start: Coordinates;
  /** The chosen entrance's position, or the place point. */
  destination: Coordinates;
  language: Language;
}

export interface Router {
  /** Returns `null` when no walkable route exists. The caller checks the service areas. */
  findRoute(query: RouteQuery): RouteGeometry | null;
}
