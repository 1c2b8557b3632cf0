import {type Hazard, type Stairs, getAngleDifferenceDeg} from '@gilnoon/domain';

import {type GraphCrossing, isStreet} from '../Graph';
import {getPlanarBearingDeg} from '../plane';
import type {Leg} from '../traceWalk';

/** Something on the route that the walker must be told about before `startM`. */
export interface Feature {
  startM: number;
  endM: number;
  hazard: Hazard;
  crossing?: GraphCrossing & {endsOnIsland: boolean};
  stairs?: Stairs;
}

/** A path that follows a street for less than this only shifts sideways while crossing it. */
export const MAX_DOGLEG_M = 8;
/** Street crossings with a smaller gap are the two lanes of one mouth. */
const MIN_STREET_CROSSING_GAP_M = 3;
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
  const nextCrossing = legs.slice(index + 1).find(leg => leg.edge.crossing);
  return (
    endNode?.isOnIsland === true &&
    nextCrossing !== undefined &&
    nextCrossing.startM - endM <= MAX_ISLAND_LENGTH_M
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

function getEdgeFeature(legs: Leg[], index: number): Feature | null {
  const {edge, startM, endM} = legs[index];
  if (edge.crossing) {
    const crossing = {
      ...edge.crossing,
      endsOnIsland: endsOnIsland(legs, index),
    };
    return {
      startM: legs[findCurbIndex(legs, index)].startM,
      endM,
      hazard: 'crosswalk',
      crossing,
    };
  }
  if (edge.stairs) {
    return {
      startM,
      endM,
      hazard: 'stairs',
      stairs: {...edge.stairs, direction: getStairDirection(legs, index)},
    };
  }
  return edge.kind === 'ramp' || edge.kind === 'elevator'
    ? {startM, endM, hazard: edge.kind}
    : null;
}

function findEdgeFeatures(legs: Leg[]): Feature[] {
  const features: Feature[] = [];
  legs.forEach(({edge, endM, endNode}, index) => {
    const feature = getEdgeFeature(legs, index);
    const previous = features.at(-1);
    const continuesWay =
      edge.wayId !== null && edge.wayId === legs[index - 1]?.edge.wayId;
    if (feature && continuesWay && previous?.hazard === feature.hazard) {
      previous.endM = endM;
    } else if (feature) {
      features.push(feature);
    }
    if (
      endNode?.isElevator &&
      edge.kind !== 'elevator' &&
      legs[index + 1].edge.kind !== 'elevator'
    ) {
      features.push({startM: endM, endM, hazard: 'elevator'});
    }
  });
  return features;
}

/** Returns the crossing of a minor street that begins at the end of `legs[index]`, unless the route turns into that street. */
function getStreetCrossing(legs: Leg[], index: number): Feature | null {
  const {edge, endM, endNode} = legs[index];
  if (!endNode?.crossing || isStreet(edge) || edge.level === 'underground') {
    return null;
  }
  const farLeg = legs.slice(index + 1).find(leg => !isStreet(leg.edge));
  if (!farLeg || farLeg.startM - endM > MAX_DOGLEG_M) {
    return null;
  }
  const {crossing} = endNode;
  // OSM often gives an alley the name of the road that it opens onto, which would suggest crossing that road.
  const roadName = crossing.roadName === edge.name ? null : crossing.roadName;
  return {
    startM: endM - crossing.lengthM / 2,
    endM: farLeg.startM + crossing.lengthM / 2,
    hazard: crossing.kind === 'side_street' ? 'none' : 'crosswalk',
    crossing: {...crossing, roadName, endsOnIsland: false},
  };
}

function findStreetCrossings(legs: Leg[]): Feature[] {
  const features: Feature[] = [];
  for (let index = 0; index < legs.length; index++) {
    const feature = getStreetCrossing(legs, index);
    if (feature === null) {
      continue;
    }
    const previous = features.at(-1);
    if (
      previous &&
      feature.startM - previous.endM < MIN_STREET_CROSSING_GAP_M
    ) {
      const described = previous.hazard === 'crosswalk' ? previous : feature;
      features[features.length - 1] = {
        ...described,
        startM: previous.startM,
        endM: feature.endM,
      };
    } else {
      features.push(feature);
    }
  }
  return features;
}

/** Returns the crossings, stairs, ramps and elevators of a route, ordered by `startM`. */
export function findFeatures(legs: Leg[]): Feature[] {
  const edgeFeatures = findEdgeFeatures(legs);
  const solidFeatures = edgeFeatures.filter(
    feature => feature.hazard !== 'ramp',
  );
  // The extent of a street crossing is an estimate, so it yields to the surveyed features and the ends of the route.
  const streetCrossings = findStreetCrossings(legs).flatMap(feature => {
    const middleM = (feature.startM + feature.endM) / 2;
    const before = solidFeatures.findLast(other => other.startM < middleM);
    const after = solidFeatures.find(other => other.startM >= middleM);
    const startM = Math.max(feature.startM, before?.endM ?? legs[0].startM);
    const endM = Math.min(
      feature.endM,
      after?.startM ?? legs[legs.length - 1].endM,
    );
    return startM < endM ? [{...feature, startM, endM}] : [];
  });
  return [...edgeFeatures, ...streetCrossings].sort(
    (first, second) => first.startM - second.startM,
  );
}
