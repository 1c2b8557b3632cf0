import {bisectLeft, bisectRight} from 'd3-array';
import simplify from 'simplify-js';

import {type Maneuver, getAngleDifferenceDeg} from '@gilnoon/domain';

import type {Polyline} from '../Polyline';
import {getPlanarBearingDeg} from '../plane';
import {type Feature, isInCrossing} from './Feature';

/** A line that strays less than this from its chord is straight. */
const KINK_TOLERANCE_M = 2.5;
/** A corner this near another step is part of that step. */
export const MIN_STEP_SPACING_M = 6;
/** Two slight turns to one side within this distance are one rounded corner. */
const MAX_ROUNDED_CORNER_M = 16;
/** Two slight turns to opposite sides within this distance only shift the path sideways. */
const MAX_SIDESTEP_M = 11;
/** A direction is measured over at most this distance. */
const DIRECTION_LENGTH_M = 18;
const MIN_SLIGHT_TURN_DEG = 30;
const MIN_TURN_DEG = 60;
const MIN_UTURN_DEG = 155;

/** Returns the change of direction at `offsetM`, measured no farther than its neighbors in the sorted `offsetsM`. Positive is to the right. */
export function getTurnAngleDeg(
  polyline: Polyline,
  offsetsM: number[],
  offsetM: number,
): number {
  const previousIndex = bisectLeft(offsetsM, offsetM) - 1;
  const nextIndex = bisectRight(offsetsM, offsetM);
  if (previousIndex < 0 || nextIndex === offsetsM.length) {
    return 0;
  }
  const before = polyline.getPointAt(
    Math.max(offsetsM[previousIndex], offsetM - DIRECTION_LENGTH_M),
  );
  const corner = polyline.getPointAt(offsetM);
  const after = polyline.getPointAt(
    Math.min(offsetsM[nextIndex], offsetM + DIRECTION_LENGTH_M),
  );
  return getAngleDifferenceDeg(
    getPlanarBearingDeg(before, corner),
    getPlanarBearingDeg(corner, after),
  );
}

export function getManeuver(angleDeg: number): Maneuver {
  const side = angleDeg > 0 ? 'right' : 'left';
  const magnitudeDeg = Math.abs(angleDeg);
  if (magnitudeDeg >= MIN_UTURN_DEG) {
    return 'uturn';
  }
  if (magnitudeDeg >= MIN_TURN_DEG) {
    return side;
  }
  return magnitudeDeg >= MIN_SLIGHT_TURN_DEG ? `slight_${side}` : 'straight';
}

export function isNearAny(offsetM: number, offsetsM: number[]): boolean {
  return offsetsM.some(
    otherM => Math.abs(otherM - offsetM) < MIN_STEP_SPACING_M,
  );
}

export function sortOffsets(offsetsM: number[]): number[] {
  return offsetsM.toSorted((first, second) => first - second);
}

/** Returns the far curbs, and the vertices that survive simplification and lie in no crossing or near another step. */
function findCorners(
  polyline: Polyline,
  features: Feature[],
  stepOffsetsM: number[],
): number[] {
  const crossings = features.filter(feature => feature.crossing);
  const cornersM = crossings
    .map(crossing => crossing.endM)
    .filter(
      endM =>
        !stepOffsetsM.some(
          offsetM => offsetM >= endM && offsetM - endM < MIN_STEP_SPACING_M,
        ),
    );
  const keptPoints = new Set(simplify(polyline.points, KINK_TOLERANCE_M, true));
  const endsM = [0, polyline.lengthM];
  const candidates = polyline.offsetsM
    .filter(
      (offsetM, index) =>
        keptPoints.has(polyline.points[index]) &&
        !isNearAny(offsetM, stepOffsetsM) &&
        !isInCrossing(offsetM, crossings),
    )
    .map(offsetM => ({
      offsetM,
      sharpness: Math.abs(getTurnAngleDeg(polyline, endsM, offsetM)),
    }));
  for (const {offsetM} of candidates.sort(
    (first, second) => second.sharpness - first.sharpness,
  )) {
    if (!isNearAny(offsetM, cornersM)) {
      cornersM.push(offsetM);
    }
  }
  return sortOffsets(cornersM);
}

/** Returns the offsets of the turns that need a step besides those at `stepOffsetsM`, which include both ends. */
export function findTurns(
  polyline: Polyline,
  features: Feature[],
  stepOffsetsM: number[],
): number[] {
  const cornersM = findCorners(polyline, features, stepOffsetsM);
  const offsetsM = sortOffsets([...stepOffsetsM, ...cornersM]);
  const farCurbsM = features
    .filter(feature => feature.crossing)
    .map(crossing => crossing.endM);
  const turns: {offsetM: number; maneuver: Maneuver}[] = [];
  for (const offsetM of cornersM) {
    const index = offsetsM.indexOf(offsetM);
    const maneuver = getManeuver(getTurnAngleDeg(polyline, offsetsM, offsetM));
    const previous = turns.at(-1);
    const isSlightPair =
      previous !== undefined &&
      maneuver.startsWith('slight') &&
      previous.maneuver.startsWith('slight') &&
      previous.offsetM === offsetsM[index - 1] &&
      !farCurbsM.includes(previous.offsetM);
    if (
      isSlightPair &&
      previous.maneuver === maneuver &&
      offsetM - previous.offsetM <= MAX_ROUNDED_CORNER_M
    ) {
      previous.offsetM = (previous.offsetM + offsetM) / 2;
    } else if (isSlightPair && offsetM - previous.offsetM <= MAX_SIDESTEP_M) {
      turns.pop();
    } else if (maneuver !== 'straight') {
      turns.push({offsetM, maneuver});
    }
  }
  // Without the dropped corners beside it, a turn is measured over a longer distance and can prove straight.
  const turnsM = turns.map(turn => turn.offsetM);
  const keptOffsetsM = sortOffsets([...stepOffsetsM, ...turnsM]);
  return turnsM.filter(
    offsetM =>
      farCurbsM.includes(offsetM) ||
      getManeuver(getTurnAngleDeg(polyline, keptOffsetsM, offsetM)) !==
        'straight',
  );
}
