import {
  type Coordinates,
  getBearingDeg,
  getDistanceM,
  type Route,
  type Step,
} from '@gilnoon/domain';

import type {MapCamera} from './MapRenderer';
import {
  dropOverlapping,
  fitCamera,
  type Point,
  projectPosition,
} from './projection';
import type {MapLayout} from './useMapLayout';

/** A shorter first segment is usually the link from the start to the sidewalk. */
const MIN_FIRST_LEG_M = 15;

const FRAME_PADDING = 8;

export interface RouteLayout {
  camera: MapCamera;
  /** The direction in which the route sets out, which is drawn as 12 o'clock. */
  upBearingDeg: number;
  linePoints: Point[];
  destinationPoint: Point;
  hazardPins: {step: Step; point: Point}[];
}

function getDepartureBearingDeg(polyline: Coordinates[]): number {
  const legEndIndex = polyline.findIndex(
    vertex => getDistanceM(polyline[0], vertex) >= MIN_FIRST_LEG_M,
  );
  return legEndIndex === -1
    ? getBearingDeg(polyline[0], polyline[polyline.length - 1])
    : getBearingDeg(polyline[legEndIndex - 1], polyline[legEndIndex]);
}

/** Where pins overlap, the lower rank is drawn. */
function getDangerRank({hazard, crossing}: Step): number {
  return crossing?.kind === 'unmarked'
    ? -1
    : ['stairs', 'crosswalk', 'ramp', 'elevator'].indexOf(hazard);
}

export function layOutRoute(
  {polyline, steps, destination}: Route,
  {width, height, pinSize}: MapLayout,
): RouteLayout {
  const upBearingDeg = getDepartureBearingDeg(polyline);
  const inset = pinSize + 2 * FRAME_PADDING;
  const camera = fitCamera([...polyline, destination], upBearingDeg, {
    width: width - inset,
    height: height - inset,
  });
  const linePoints = polyline.map(vertex => projectPosition(camera, vertex));
  const destinationPoint = projectPosition(camera, destination);
  const hazardPins = steps
    .filter(step => step.hazard !== 'none')
    .sort((first, second) => getDangerRank(first) - getDangerRank(second))
    .map(step => ({step, point: projectPosition(camera, step)}));
  return {
    camera,
    upBearingDeg,
    linePoints,
    destinationPoint,
    hazardPins: dropOverlapping(hazardPins, pinSize, [
      linePoints[0],
      destinationPoint,
    ]),
  };
}
