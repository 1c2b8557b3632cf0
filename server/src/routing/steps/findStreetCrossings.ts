import {type GraphCrossing, isStreet} from '../Graph';
import type {Leg} from '../traceWalk';
import type {Feature} from './Feature';

/** A path that follows a street for less than this only shifts sideways while crossing it. */
export const MAX_DOGLEG_M = 8;
/** Street crossings with a smaller gap are the two lanes of one mouth. */
const MIN_STREET_CROSSING_GAP_M = 3;

export function createStreetCrossing(
  startM: number,
  endM: number,
  crossing: GraphCrossing,
): Feature {
  const hazard = crossing.kind === 'side_street' ? 'none' : 'crosswalk';
  return {startM, endM, hazard, crossing, endsOnIsland: false, stairs: null};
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
  return createStreetCrossing(
    endM - crossing.lengthM / 2,
    farLeg.startM + crossing.lengthM / 2,
    // OSM often gives an alley the name of the road that it opens onto, which would suggest crossing that road.
    edge.name && crossing.roadName === edge.name
      ? {...crossing, roadName: null}
      : crossing,
  );
}

/**
 * Returns where pedestrian paths cross minor streets. The extent of such a crossing is an estimate,
 * so it yields to `surveyedFeatures` and the ends of the route.
 */
export function findStreetCrossings(
  legs: Leg[],
  surveyedFeatures: Feature[],
): Feature[] {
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
      features[features.length - 1] = createStreetCrossing(
        previous.startM,
        feature.endM,
        described.crossing!,
      );
    } else {
      features.push(feature);
    }
  }
  for (const feature of features) {
    const middleM = (feature.startM + feature.endM) / 2;
    const before = surveyedFeatures.findLast(other => other.startM < middleM);
    const after = surveyedFeatures.find(other => other.startM >= middleM);
    feature.startM = Math.max(feature.startM, before?.endM ?? legs[0].startM);
    feature.endM = Math.min(
      feature.endM,
      after?.startM ?? legs[legs.length - 1].endM,
    );
  }
  return features.filter(({startM, endM}) => startM < endM);
}
