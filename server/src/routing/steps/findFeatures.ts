import {type Hazard, type Stairs, getAngleDifferenceDeg} from '@gilnoon/domain';

import type {GraphEdge} from '../Graph';
import {getPlanarBearingDeg} from '../plane';
import type {Leg} from '../traceWalk';
import type {Feature} from './Feature';
import {findStreetCrossings} from './findStreetCrossings';

const MAX_ISLAND_LENGTH_M = 30;
const MAX_LEAD_IN_M = 12;
const MAX_LEAD_IN_DEG = 35;

function getStairDirection(legs: Leg[], index: number): Stairs['direction'] {
  const {edge, isReversed} = legs[index];
  if (edge.stairs?.direction) {
    return (edge.stairs.direction === 'up') === isReversed ? 'down' : 'up';
  }
  const levels = `${legs[index - 1]?.edge.level} to ${legs[index + 1]?.edge.level}`;
  if (levels === 'ground to underground') {
    return 'down';
  }
  return levels === 'underground to ground' ? 'up' : null;
}

function endsOnIsland(legs: Leg[], index: number): boolean {
  const {endNode, endM} = legs[index];
  return (
    endNode?.isOnIsland === true &&
    legs
      .slice(index + 1)
      .some(
        leg => leg.edge.crossing && leg.startM - endM <= MAX_ISLAND_LENGTH_M,
      )
  );
}

function getBearingDeg({edge: {points}, isReversed}: Leg): number {
  return (
    getPlanarBearingDeg(points[0], points[points.length - 1]) +
    (isReversed ? 180 : 0)
  );
}

/**
 * Returns the index of the leg where the crossing at `index` begins. A connector that leads straight
 * into it heads for the traffic, so the walker must hear of the crossing before turning onto it.
 */
function findCurbIndex(legs: Leg[], index: number): number {
  let curbIndex = index;
  while (
    legs[curbIndex - 1]?.edge.kind === 'connector' &&
    legs[index].startM - legs[curbIndex - 1].startM <= MAX_LEAD_IN_M &&
    Math.abs(
      getAngleDifferenceDeg(
        getBearingDeg(legs[curbIndex - 1]),
        getBearingDeg(legs[index]),
      ),
    ) <= MAX_LEAD_IN_DEG
  ) {
    curbIndex--;
  }
  // A connector between two crossings is the island.
  return legs[curbIndex - 1]?.edge.crossing ? index : curbIndex;
}

function getEdgeHazard({crossing, stairs, kind}: GraphEdge): Hazard {
  if (crossing) {
    return 'crosswalk';
  }
  if (stairs) {
    return 'stairs';
  }
  return kind === 'ramp' || kind === 'elevator' ? kind : 'none';
}

function getEdgeFeature(legs: Leg[], index: number): Feature | null {
  const {edge, startM, endM} = legs[index];
  const {crossing, stairs} = edge;
  const hazard = getEdgeHazard(edge);
  if (hazard === 'none') {
    return null;
  }
  return {
    startM: crossing ? legs[findCurbIndex(legs, index)].startM : startM,
    endM,
    hazard,
    crossing,
    endsOnIsland: crossing !== null && endsOnIsland(legs, index),
    stairs: stairs && {...stairs, direction: getStairDirection(legs, index)},
  };
}

function findEdgeFeatures(legs: Leg[]): Feature[] {
  const features: Feature[] = [];
  legs.forEach(({edge, endM, endNode}, index) => {
    const feature = getEdgeFeature(legs, index);
    const previous = features.at(-1);
    if (
      feature &&
      previous?.hazard === feature.hazard &&
      edge.wayId !== null &&
      edge.wayId === legs[index - 1].edge.wayId
    ) {
      previous.endM = endM;
    } else if (feature) {
      features.push(feature);
    }
    if (
      endNode?.isElevator &&
      edge.kind !== 'elevator' &&
      legs[index + 1].edge.kind !== 'elevator'
    ) {
      features.push({
        startM: endM,
        endM,
        hazard: 'elevator',
        crossing: null,
        endsOnIsland: false,
        stairs: null,
      });
    }
  });
  return features;
}

/** Returns the crossings, stairs, ramps and elevators of a route, ordered by `startM`. */
export function findFeatures(legs: Leg[]): Feature[] {
  const edgeFeatures = findEdgeFeatures(legs);
  const streetCrossings = findStreetCrossings(
    legs,
    edgeFeatures.filter(feature => feature.hazard !== 'ramp'),
  );
  return [...edgeFeatures, ...streetCrossings].sort(
    (first, second) => first.startM - second.startM,
  );
}
