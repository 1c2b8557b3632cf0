import type {Route, Step} from '@gilnoon/domain';

export interface RouteFacts {
  /** Marked crosswalks only. */
  crosswalkCount: number;
  unmarkedCrossingCount: number;
  stairsCount: number;
  hasUndergroundPart: boolean;
  hasInferredSidewalk: boolean;
  hasSharedStreet: boolean;
}

export function summarizeRoute({steps}: Route): RouteFacts {
  const countSteps = (isMatch: (step: Step) => boolean): number =>
    steps.filter(isMatch).length;
  const isUnmarked = (step: Step): boolean =>
    step.crossing?.kind === 'unmarked';
  const pathKinds = new Set(steps.map(step => step.pathKind));
  return {
    crosswalkCount: countSteps(
      step => step.hazard === 'crosswalk' && !isUnmarked(step),
    ),
    unmarkedCrossingCount: countSteps(isUnmarked),
    stairsCount: countSteps(step => step.hazard === 'stairs'),
    hasUndergroundPart: pathKinds.has('underground'),
    hasInferredSidewalk: pathKinds.has('inferred_sidewalk'),
    hasSharedStreet: pathKinds.has('shared_street'),
  };
}

/** A refreshed route with such a crossing needs the walker's attention again. */
export function addsUnmarkedCrossing(
  route: Route,
  previousRoute: Route,
): boolean {
  return (
    summarizeRoute(route).unmarkedCrossingCount >
    summarizeRoute(previousRoute).unmarkedCrossingCount
  );
}
