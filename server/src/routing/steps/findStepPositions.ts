import type {Walk} from '../traceWalk';
import {type Feature, isInCrossing} from './Feature';
import type {StepPosition} from './StepPosition';
import {findFeatures} from './findFeatures';
import {findTrafficChanges, findUndergroundChanges} from './findPathChanges';
import {
  findTurns,
  getManeuver,
  getTurnAngleDeg,
  isNearAny,
  sortOffsets,
} from './findTurns';
import {insertJunctionCrossings} from './insertJunctionCrossings';

/** A shorter link from the path to the destination is not a leg. */
const MIN_FINAL_APPROACH_M = 1;

function hasRoomForStep(
  offsetM: number,
  stepOffsetsM: number[],
  features: Feature[],
): boolean {
  return !isNearAny(offsetM, stepOffsetsM) && !isInCrossing(offsetM, features);
}

/** Returns the offsets of the steps without a feature: the start, the links, turns and changes of path. */
function findPlainOffsets(
  {polyline, legs}: Walk,
  features: Feature[],
): number[] {
  const pathStartM = legs[0].startM;
  const pathEndM = legs[legs.length - 1].endM;
  // The offsets of all steps, to which the plain ones are appended.
  const offsetsM = [
    ...features.map(feature => feature.startM),
    polyline.lengthM,
  ];
  const firstPlainIndex = offsetsM.length;
  if (!features.some(feature => feature.startM === 0)) {
    offsetsM.push(0);
  }
  if (polyline.lengthM - pathEndM >= MIN_FINAL_APPROACH_M && pathEndM > 0) {
    offsetsM.push(pathEndM);
  }
  if (hasRoomForStep(pathStartM, offsetsM, features)) {
    offsetsM.push(pathStartM);
  }
  offsetsM.push(
    ...findUndergroundChanges(legs).filter(
      offsetM => !offsetsM.includes(offsetM),
    ),
  );
  offsetsM.push(...findTurns(polyline, features, offsetsM));
  for (const offsetM of findTrafficChanges(legs)) {
    if (hasRoomForStep(offsetM, offsetsM, features)) {
      offsetsM.push(offsetM);
    }
  }
  return offsetsM.slice(firstPlainIndex);
}

/** Returns where each step but the arrival begins, in route order. */
export function findStepPositions(walk: Walk): StepPosition[] {
  const {polyline, legs} = walk;
  const features = findFeatures(legs);
  const plainOffsetsM = findPlainOffsets(walk, features);
  const stepOffsetsM = [
    ...features.map(feature => feature.startM),
    ...plainOffsetsM,
    polyline.lengthM,
  ];
  // A crossing's direction is measured to its far curb, and the direction of what follows from there.
  const farCurbsM = features
    .filter(({crossing, endM}) => crossing && !isNearAny(endM, stepOffsetsM))
    .map(crossing => crossing.endM);
  const directionLimitsM = sortOffsets([...stepOffsetsM, ...farCurbsM]);
  const createPosition = (
    offsetM: number,
    feature: Feature | null,
  ): StepPosition => ({
    offsetM,
    maneuver: getManeuver(getTurnAngleDeg(polyline, directionLimitsM, offsetM)),
    feature,
  });

  return insertJunctionCrossings(legs, [
    ...features.map(feature => createPosition(feature.startM, feature)),
    ...plainOffsetsM.map(offsetM => createPosition(offsetM, null)),
  ]).sort((first, second) => first.offsetM - second.offsetM);
}
